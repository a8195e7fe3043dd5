import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export function PassphraseField(props: TextFieldProps) {
  return (
    <TextField secureTextEntry autoCapitalize="none" autoCorrect={false} autoComplete="off" {...props} />
  );
}
