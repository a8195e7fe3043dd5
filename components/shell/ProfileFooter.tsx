import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SignOutDialog, signOutIcons } from '@/components/account/SignOutDialog';
import { summaryOf } from '@/components/sync/summary';
import { Avatar } from '@/components/ui/Avatar';
import { useShowDialog } from '@/components/ui/DialogHost';
import { Icon } from '@/components/ui/Icon';
import { Menu, MenuHeading, MenuItem } from '@/components/ui/Menu';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { toneColor } from '@/components/ui/tones';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { nameOf } from '@/domain/organisation/user';
import { type Role, roles } from '@/domain/permissions/actor';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useOpen } from '@/hooks/useOpen';
import { useToast } from '@/hooks/useToast';
import type { Sync } from '@/store/sync/openSync';

interface Props {
  label: string;
  caption: string;
  trailing: ReactNode;
  children: ReactNode;
}

function ProfileMenu({ label, caption, trailing, children }: Props) {
  const name = nameOf(useActor().id, useIsms().records);
  const trigger = (open: () => void) => (
    <Tap
      aria-label={`${name}, ${caption}`}
      onPress={open}
      className="flex-row items-center gap-2.5 border-t border-line bg-surface px-5 py-3"
    >
      <Avatar name={name} large besideName />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption">{caption}</Text>
      </View>
      {trailing}
    </Tap>
  );
  return (
    <Menu label={label} trigger={trigger}>
      {children}
    </Menu>
  );
}

function ActingAs() {
  const { t } = useWording();
  const { launch } = useStores();
  const { showError } = useToast();
  const actor = useActor();
  const actAs = (role: Role) =>
    launch
      .getState()
      .actAs(role)
      .catch((error: unknown) => showError(t('errors.notSaved'), error));

  return (
    <ProfileMenu
      label={t('shell.chooseRole')}
      caption={t('shell.actingAs', { role: t(`users.roles.${actor.role}`) })}
      trailing={<Icon name="chevron-expand-outline" size={18} color="ink" />}
    >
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
    </ProfileMenu>
  );
}

const signOutKinds = ['here', 'erase'] as const;

function SignedIn({ sync }: { sync: Sync }) {
  const wording = useWording();
  const { t } = wording;
  const open = useOpen();
  const showDialog = useShowDialog();
  const { role } = useActor();
  const { icon, tone, text } = summaryOf(useStore(sync.status), wording);

  return (
    <ProfileMenu
      label={t('account.title')}
      caption={t(`users.roles.${role}`)}
      trailing={<Icon name={icon} color={toneColor(tone)} />}
    >
      <MenuHeading label={text} />
      <MenuItem icon="sync-outline" label={t('sync.now')} onPress={sync.run} />
      <MenuItem icon="person-outline" label={t('account.title')} onPress={() => open.screen('settings')} />
      {signOutKinds.map((kind) => (
        <MenuItem
          key={kind}
          icon={signOutIcons[kind]}
          label={t(`signOut.${kind}`)}
          destructive={kind === 'erase'}
          onPress={() => showDialog((close) => <SignOutDialog sync={sync} kind={kind} onClose={close} />)}
        />
      ))}
    </ProfileMenu>
  );
}

export function ProfileFooter() {
  const { sync } = useWorkspace();
  return sync ? <SignedIn sync={sync} /> : <ActingAs />;
}
