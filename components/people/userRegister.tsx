import { settingsSiblings } from '@/components/settings/SettingsScreen';
import { Button } from '@/components/ui/Button';
import { MenuItem } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formFor } from '@/components/workbench/form/Field';
import { RowText } from '@/components/workbench/list/Row';
import type { RecordProps, Register } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { ownedCount, userList } from '@/domain/organisation/list';
import { mayEdit } from '@/domain/permissions/grants';
import { entryOf } from '@/domain/records/types';
import { edit } from '@/domain/writing/edit';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useParams } from '@/hooks/useParams';
import { useWrite } from '@/hooks/useWrite';

const { Field, useValues } = formFor('users');

function UserStatus({ record }: RecordProps<'users'>) {
  const { t } = useWording();
  return record.active ? null : <Tag label={t('users.deactivated')} />;
}

function UserRow({ record }: RecordProps<'users'>) {
  const { t } = useWording();
  return (
    <RowText
      title={record.displayName}
      caption={[t(`users.roles.${record.role}`), record.function]}
      personId={record.id}
    >
      {!record.active && <UserStatus record={record} />}
    </RowText>
  );
}

function UserForm({ record }: Partial<RecordProps<'users'>>) {
  const { t } = useWording();
  const { records } = useIsms();
  const [, setParams] = useParams();
  const { active } = useValues('active');
  const leftBehind = record && !active ? ownedCount(record, records) : 0;
  return (
    <>
      <Field name="displayName" />
      <Field name="function" />
      <Field name="role" note={t('users.roleNote')} />
      {record && (
        <>
          <Field name="active" />
          <Text variant="caption" className="-mt-4 px-1">
            {t('users.activeNote')}
          </Text>
        </>
      )}
      {leftBehind > 0 && (
        <Notice
          tone="warning"
          text={t('users.stillOwns', { count: leftBehind })}
          action={
            <Button
              variant="link"
              label={t('common.viewAll')}
              onPress={() => setParams({ tab: 'connections' })}
            />
          }
        />
      )}
    </>
  );
}

function UserMenu({ record }: RecordProps<'users'>) {
  const { t } = useWording();
  const { records } = useIsms();
  const actor = useActor();
  const write = useWrite();
  const { id, active, displayName } = record;
  return (
    <MenuItem
      icon={active ? 'person-remove-outline' : 'person-add-outline'}
      label={t(active ? 'users.deactivate' : 'users.reactivate')}
      disabled={!mayEdit(actor, entryOf('users', record), records)}
      onPress={() =>
        write(
          [edit('users', id, { active: !active })],
          t(active ? 'users.deactivated' : 'users.reactivated'),
          displayName,
        )
      }
    />
  );
}

export const userRegister: Register<'users'> = {
  list: userList,
  siblings: settingsSiblings,
  Row: UserRow,
  rowHeight: 65,
  Form: UserForm,
  Status: UserStatus,
  RecordMenu: UserMenu,
};
