import { useState } from 'react';

import { Checkbox } from '@/components/ui/Checkbox';
import { Select } from '@/components/ui/Select';
import { Sheet } from '@/components/ui/Sheet';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { LinkInput } from '@/components/workbench/links/LinkInputs';
import { useWording } from '@/context/appearance';
import type { AccountInfo } from '@/domain/api/accounts';
import { firstPasswordDays, passwordLength } from '@/domain/api/schemas';
import { type Role, roles } from '@/domain/permissions/actor';
import { useIsms } from '@/hooks/useIsms';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useToast } from '@/hooks/useToast';
import type { Sync } from '@/store/sync/openSync';

import { newPasswordField, PasswordField, verbatim } from './PasswordField';
import { Submit } from './Submit';

export interface AccountProps {
  sync: Sync;
  onChanged: () => Promise<void>;
}

type Props = AccountProps & { onClose: () => void };

function FirstPassword(input: Omit<TextFieldProps, 'label'>) {
  const { t } = useWording();
  return (
    <PasswordField
      label={t('accounts.firstPassword')}
      note={t('accounts.firstPasswordHint', { ...passwordLength, days: firstPasswordDays })}
      autoComplete="new-password"
      {...input}
    />
  );
}

const people = ['users'] as const;

export function NewAccountSheet({ existing, sync, onChanged, onClose }: Props & { existing: AccountInfo[] }) {
  const { t } = useWording();
  const toast = useToast();
  const { records } = useIsms();
  const [chosenRole, setRole] = useState<Role>();
  const roleFor = (userId: string) => chosenRole ?? records.get('users', userId)?.role ?? 'riskOwner';

  const form = useRequestForm(
    {
      userId: { blamedFor: ['serverErrors.hasAccount', 'serverErrors.notFound'] },
      username: { blamedFor: ['serverErrors.invalidUsername', 'serverErrors.usernameTaken'] },
      password: newPasswordField,
    },
    async ({ userId, username, password }) => {
      // The person may have been added only a moment ago.
      await sync.run();
      const request = { userId, username: username.trim(), password, role: roleFor(userId) };
      await sync.session.backend.call('POST /accounts', request);
      await onChanged();
      toast.show({ tone: 'success', title: t('accounts.added') });
      onClose();
    },
  );
  const person = form.input('userId');

  return (
    <Sheet title={t('accounts.add')} size="small" onClose={onClose}>
      <LinkInput
        label={t('users.one')}
        targets={people}
        offers={({ record }) => !existing.some(({ userId }) => userId === record.id)}
        value={person.value || null}
        error={person.error}
        onChange={(id) => person.onChange(id ?? '')}
      />
      <TextField label={t('signIn.username')} autoComplete="off" {...verbatim} {...form.input('username')} />
      <Select
        label={t('users.fields.role')}
        options={roles.map((value) => ({ value, label: t(`users.roles.${value}`) }))}
        value={roleFor(person.value)}
        onChange={setRole}
      />
      <FirstPassword {...form.input('password')} />
      <Submit form={form} label={t('accounts.add')} />
    </Sheet>
  );
}

export function ResetSheet({ account, sync, onChanged, onClose }: Props & { account: AccountInfo }) {
  const { t } = useWording();
  const toast = useToast();
  const [removeSecondFactor, setRemoves] = useState(false);
  const { userId, username, hasSecondFactor } = account;
  const form = useRequestForm({ password: newPasswordField }, async ({ password }) => {
    await sync.session.backend.call(
      'POST /accounts/:userId/reset',
      { password, removeSecondFactor },
      { userId },
    );
    await onChanged();
    toast.show({
      tone: 'success',
      title: t('accounts.wasReset'),
      detail: t('accounts.signedOut', { name: username }),
    });
    onClose();
  });

  return (
    <Sheet title={t('accounts.reset')} subtitle={username} size="small" onClose={onClose}>
      <FirstPassword autoFocus {...form.input('password')} />
      {hasSecondFactor && (
        <Checkbox label={t('accounts.resetSecondFactor')} value={removeSecondFactor} onChange={setRemoves} />
      )}
      <Submit form={form} label={t('accounts.reset')} />
    </Sheet>
  );
}
