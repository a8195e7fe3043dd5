import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Menu, MenuHeading, MenuItem } from '@/components/ui/Menu';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { nameOf } from '@/domain/organisation/user';
import { type Role, roles } from '@/domain/permissions/actor';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useToast } from '@/hooks/useToast';

export function ProfileFooter() {
  const { t } = useWording();
  const { launch } = useStores();
  const { showError } = useToast();
  const actor = useActor();
  const name = nameOf(actor.id, useIsms().records);
  const actingAs = t('shell.actingAs', { role: t(`users.roles.${actor.role}`) });
  const actAs = (role: Role) =>
    launch
      .getState()
      .actAs(role)
      .catch((error: unknown) => showError(t('errors.notSaved'), error));

  const trigger = (open: () => void) => (
    <Tap
      aria-label={`${name}, ${actingAs}`}
      onPress={open}
      className="flex-row items-center gap-2.5 border-t border-line bg-surface px-5 py-3"
    >
      <Avatar name={name} large />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption">{actingAs}</Text>
      </View>
      <Icon name="chevron-expand-outline" size={18} color="ink" />
    </Tap>
  );

  return (
    <Menu label={t('shell.chooseRole')} trigger={trigger}>
      <MenuHeading label={t('shell.chooseRole')} />
      {roles.map((role) => (
        <MenuItem
          key={role}
          role="radio"
          label={t(`users.roles.${role}`)}
          checked={role === actor.role}
          onPress={() => actAs(role)}
        />
      ))}
    </Menu>
  );
}
