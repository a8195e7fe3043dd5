import { View } from 'react-native';

import { useShowDialog } from '@/components/ui/DialogHost';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, MenuHeading, MenuItem } from '@/components/ui/Menu';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { PersonAvatar } from '@/components/workbench/PersonAvatar';
import { useWording } from '@/context/appearance';
import type { AccountChangeRequest, AccountInfo } from '@/domain/api/accounts';
import { nameOf } from '@/domain/organisation/user';
import { roles } from '@/domain/permissions/actor';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useToast } from '@/hooks/useToast';

import { type AccountProps, ResetSheet } from './AccountSheets';
import { useDeed } from './useDeed';

type Props = AccountProps & { account: AccountInfo };

function AccountMenu({ name, ...props }: Props & { name: string }) {
  const { account, sync, onChanged } = props;
  const { t } = useWording();
  const toast = useToast();
  const showDialog = useShowDialog();
  const label = t('accounts.actions', { name });

  async function change(request: AccountChangeRequest) {
    try {
      await sync.session.backend.call('PATCH /accounts/:userId', request, { userId: account.userId });
      const detail = request.active ? undefined : t('accounts.signedOut', { name });
      toast.show({ tone: 'success', title: t('accounts.changed'), detail });
      await onChanged();
    } catch (error) {
      toast.showError(t('errors.notSaved'), error);
    }
  }

  return (
    <Menu
      label={label}
      trigger={(open) => <IconButton icon="ellipsis-horizontal" label={label} onPress={open} />}
    >
      <MenuItem
        icon="key-outline"
        label={t('accounts.reset')}
        onPress={() => showDialog((close) => <ResetSheet {...props} onClose={close} />)}
      />
      <MenuItem
        icon={account.active ? 'ban-outline' : 'refresh-outline'}
        label={t(account.active ? 'accounts.deactivate' : 'accounts.reactivate')}
        destructive={account.active}
        onPress={() => change({ active: !account.active })}
      />
      <MenuHeading label={t('users.fields.role')} />
      {roles.map((role) => (
        <MenuItem
          key={role}
          role="radio"
          label={t(`users.roles.${role}`)}
          checked={role === account.role}
          onPress={() => role !== account.role && change({ role })}
        />
      ))}
    </Menu>
  );
}

export function AccountRow(props: Props) {
  const { userId, username, role, active, hasSecondFactor, mustChangePassword, created, lastReset } =
    props.account;
  const { t } = useWording();
  const actor = useActor();
  const deed = useDeed();
  const name = nameOf(userId, useIsms().records) || username;
  return (
    <View role="group" aria-label={name} className="flex-row items-start gap-3 py-3">
      <PersonAvatar id={userId} besideName />
      <View className="flex-1 gap-1.5">
        <View className="min-h-7 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
          <Text variant="strong">{name}</Text>
          <Text variant="caption">{username}</Text>
          <Tag tone="accent" label={t(`users.roles.${role}`)} />
          {!active && <Tag tone="danger" label={t('accounts.inactive')} />}
          {hasSecondFactor && <Tag tone="success" label={t('secondFactor.on')} />}
          {mustChangePassword && <Tag tone="warning" label={t('accounts.firstPassword')} />}
        </View>
        <Text variant="caption">{t('accounts.createdBy', deed(created))}</Text>
        {lastReset && <Text variant="caption">{t('accounts.resetBy', deed(lastReset))}</Text>}
      </View>
      {actor.role === 'officer' && actor.id !== userId && <AccountMenu name={name} {...props} />}
    </View>
  );
}
