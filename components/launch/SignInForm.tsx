import { useState } from 'react';

import { CodeField } from '@/components/account/CodeField';
import { PasswordField, verbatim } from '@/components/account/PasswordField';
import { Submit } from '@/components/account/Submit';
import { TextField } from '@/components/ui/TextField';
import { useServices, useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useRequestForm } from '@/hooks/useRequestForm';
import { failedWith } from '@/lib/backend/Backend';
import type { SignIn } from '@/lib/backend/signIn';

const addressFailures = [
  'signIn.notAnAddress',
  'signIn.plainHttp',
  'signIn.noAnswer',
  'serverErrors.notBergfried',
] as const;

export function SignInForm({ last, onSignedIn }: { last?: SignIn; onSignedIn?: () => void }) {
  const { t } = useWording();
  const { network } = useServices();
  const { signIn } = useStores().launch.getState();
  const [asksForCode, setAsksForCode] = useState(false);

  const form = useRequestForm(
    {
      address: { initial: last?.address ?? network.suggestedAddress, blamedFor: addressFailures },
      username: { initial: last?.profile.username },
      password: { blamedFor: ['serverErrors.wrongCredentials', 'serverErrors.firstPasswordExpired'] },
      otp: { optional: true, blamedFor: ['serverErrors.wrongOtp'] },
    },
    (typed) =>
      signIn({ ...typed, username: typed.username.trim(), otp: typed.otp || undefined }).then(
        onSignedIn,
        (error: unknown) => {
          if (!failedWith(error, 'otpRequired')) throw error;
          setAsksForCode(true);
        },
      ),
  );

  return (
    <>
      <TextField
        label={t('signIn.address')}
        placeholder={t('signIn.addressExample')}
        inputMode="url"
        {...verbatim}
        {...form.input('address')}
      />
      <TextField
        label={t('signIn.username')}
        autoComplete="username"
        {...verbatim}
        {...form.input('username')}
      />
      <PasswordField label={t('signIn.password')} {...form.input('password')} />
      {asksForCode && <CodeField autoFocus {...form.input('otp')} />}
      <Submit form={form} label={t('signIn.submit')} />
    </>
  );
}
