import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useWording } from '@/context/appearance';

import { verbatim } from './PasswordField';

/** Takes letters too, for a recovery code. */
export function CodeField(props: Omit<TextFieldProps, 'label'>) {
  const { t } = useWording();
  return (
    <TextField
      label={t('signIn.code')}
      note={t('serverErrors.otpRequired')}
      autoComplete="one-time-code"
      {...verbatim}
      {...props}
    />
  );
}
