import { useWording } from '@/context/appearance';
import type { Profile } from '@/domain/api/auth';
import { passwordLength } from '@/domain/api/schemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useToast } from '@/hooks/useToast';
import type { Session } from '@/store/session';

import { currentPasswordField, newPasswordField, PasswordField } from './PasswordField';
import { Submit } from './Submit';

/** A change to the user's own account, which ends with the profile as it then stands. */
export interface StepProps {
  session: Session;
  onDone: (profile: Profile) => unknown;
}

export function PasswordChange({ session, onDone }: StepProps) {
  const { t } = useWording();
  const toast = useToast();
  const form = useRequestForm(
    { password: currentPasswordField, newPassword: newPasswordField },
    async (values) => {
      await onDone(await session.backend.call('POST /auth/password', values));
      toast.show({
        tone: 'success',
        title: t('account.passwordChanged'),
        detail: t('account.othersSignedOut'),
      });
    },
  );
  return (
    <>
      <PasswordField label={t('account.currentPassword')} autoFocus {...form.input('password')} />
      <PasswordField
        label={t('account.newPassword')}
        note={t('account.passwordRule', passwordLength)}
        autoComplete="new-password"
        {...form.input('newPassword')}
      />
      <Submit form={form} label={t('account.changePassword')} />
    </>
  );
}
