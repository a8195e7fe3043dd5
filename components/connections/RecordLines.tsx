import { ShortList } from '@/components/ui/ShortList';
import { RecordLine } from '@/components/workbench/RecordLine';
import { useWording } from '@/context/appearance';
import type { Entry } from '@/domain/records/types';

interface Props {
  entries: readonly Entry[];
  first: number;
  namesKinds?: boolean;
}

export function RecordLines({ entries, first, namesKinds }: Props) {
  const { t } = useWording();
  return (
    <ShortList
      items={entries}
      first={first}
      keyOf={({ record }) => record.id}
      renderItem={(entry) => (
        <RecordLine entry={entry} note={namesKinds ? t(`${entry.kind}.one`) : undefined} />
      )}
    />
  );
}
