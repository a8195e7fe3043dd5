import { Submit } from '@/components/account/Submit';
import { RestoreButton } from '@/components/backup/RestoreButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useRequestForm } from '@/hooks/useRequestForm';

export function StandaloneSetup() {
  const { t } = useWording();
  const form = useRequestForm({ organisation: {}, user: {} }, useStores().launch.getState().createStandalone);
  return (
    <>
      <TextField
        label={t('launch.organisation')}
        autoComplete="organization"
        {...form.input('organisation')}
      />
      <TextField label={t('launch.yourName')} autoComplete="name" {...form.input('user')} />
      <Submit form={form} label={t('launch.start')} />
      <Text variant="caption" className="text-center">
        {t('launch.staysHere')}
      </Text>
      <RestoreButton variant="link" />
    </>
  );
}
