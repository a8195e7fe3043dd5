import { View } from 'react-native';

import { useShowDialog } from '@/components/ui/DialogHost';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import type { Folder } from '@/domain/documents/folders';
import { mayActAs, mayAdd } from '@/domain/permissions/grants';
import { useActor } from '@/hooks/useActor';
import { useOpen } from '@/hooks/useOpen';

import { Indented } from './Indented';
import { MoveFolderSheet } from './MoveFolderSheet';

function FolderActions({ path }: { path: string }) {
  const { t } = useWording();
  const actor = useActor();
  const open = useOpen();
  const showDialog = useShowDialog();
  return (
    <>
      <MenuItem
        icon="add"
        label={t('folders.newDocument')}
        disabled={!mayAdd(actor, 'documents')}
        onPress={() => open.newRecord('documents', { folder: path })}
      />
      <MenuItem
        icon="create-outline"
        label={t('folders.move')}
        disabled={!mayActAs(actor, 'officer')}
        onPress={() => showDialog((close) => <MoveFolderSheet path={path} onClose={close} />)}
      />
    </>
  );
}

interface Props {
  folder: Folder;
  isOpen: boolean;
  onToggle: () => void;
}

export function FolderRow({ folder: { path, name, depth, count }, isOpen, onToggle }: Props) {
  const { t, number } = useWording();
  const menuLabel = t('folders.actions', { name });
  return (
    <View className="border-b border-line bg-drawer">
      <Indented depth={depth}>
        <View className="flex-row items-center pr-1">
          <Tap
            aria-label={`${name}, ${t('documents.count', { count })}`}
            aria-expanded={isOpen}
            onPress={onToggle}
            className="min-h-11 flex-1 flex-row items-center gap-2 py-1 pl-2"
          >
            <Icon name={isOpen ? 'chevron-down' : 'chevron-forward'} size={14} />
            <Icon name={isOpen ? 'folder-open-outline' : 'folder-outline'} color="accent" />
            <Text variant="label" numberOfLines={2} className="shrink">
              {name}
            </Text>
            <Text variant="caption">{number(count)}</Text>
          </Tap>
          <Menu
            label={menuLabel}
            trigger={(open) => <IconButton icon="ellipsis-horizontal" label={menuLabel} onPress={open} />}
          >
            <FolderActions path={path} />
          </Menu>
        </View>
      </Indented>
    </View>
  );
}
