import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useWording } from '@/context/appearance';

/** For names, addresses and codes, which a keyboard must leave as typed. */
export const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export const currentPasswordField = { blamedFor: ['serverErrors.wrongPassword'] } as const;

export const newPasswordField = {
  blamedFor: [
    'serverErrors.passwordTooShort',
    'serverErrors.passwordTooLong',
    'serverErrors.passwordTooCommon',
    'serverErrors.passwordUnchanged',
  ],
} as const;

export function PasswordField(props: TextFieldProps) {
  const { t } = useWording();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      autoComplete="current-password"
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...verbatim}
      {...props}
    />
  );
}
