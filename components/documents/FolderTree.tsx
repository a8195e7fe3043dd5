import { useMemo, useState } from 'react';

import { RecordList } from '@/components/workbench/list/RecordList';
import type { ListProps } from '@/components/workbench/register';
import { toggled } from '@/domain/collections';
import { folderTree, liesIn } from '@/domain/documents/folders';
import { useIsms } from '@/hooks/useIsms';

import { FolderRow } from './FolderRow';

export function FolderTree(props: ListProps<'documents'>) {
  const { shown, selection, selectedId } = props;
  const selectedFolder = useIsms().records.get('documents', selectedId)?.folder ?? '';
  const [closed, setClosed] = useState<string[]>([]);

  // Neither a match nor the document that was just opened should hide in a closed folder.
  const [seen, setSeen] = useState({ selection, selectedFolder });
  if (seen.selection !== selection || seen.selectedFolder !== selectedFolder) {
    setSeen({ selection, selectedFolder });
    setClosed(closed.filter((path) => seen.selection === selection && !liesIn(selectedFolder, path)));
  }

  const lines = useMemo(() => {
    const isOpen = (path: string) => !closed.includes(path);
    return folderTree(shown, isOpen).map((line) => {
      if (!('path' in line)) return line;
      const toggle = () => setClosed(toggled(closed, line.path));
      return {
        id: `/${line.path}`,
        heading: <FolderRow folder={line} isOpen={isOpen(line.path)} onToggle={toggle} />,
      };
    });
  }, [shown, closed, setClosed]);

  return <RecordList {...props} lines={lines} />;
}
