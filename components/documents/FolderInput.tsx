import { useMemo } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { ShortList } from '@/components/ui/ShortList';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useWording } from '@/context/appearance';
import { folderPaths } from '@/domain/documents/folders';
import { useIsms } from '@/hooks/useIsms';

/** A path that is typed, which makes the folder, or chosen from those that exist. */
export function FolderInput(input: TextFieldProps) {
  const { t } = useWording();
  const { records } = useIsms();
  const paths = useMemo(() => folderPaths(records), [records]);
  const chooser = (
    <Menu
      label={t('folders.choose')}
      trigger={(open) => <IconButton icon="folder-open-outline" label={t('folders.choose')} onPress={open} />}
    >
      <ShortList
        items={paths}
        first={30}
        keyOf={String}
        renderItem={(path) => (
          <MenuItem
            role="radio"
            label={path}
            checked={path === input.value}
            onPress={() => input.onChange(path)}
          />
        )}
      />
    </Menu>
  );
  return <TextField {...input} trailing={!input.readOnly && paths.length > 0 && chooser} />;
}
