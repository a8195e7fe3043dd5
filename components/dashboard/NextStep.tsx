import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { routes } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import { nextStep, steps } from '@/domain/workflow/steps';
import { useHasPainted } from '@/hooks/useHasPainted';
import { useIsms } from '@/hooks/useIsms';
import { useOpen } from '@/hooks/useOpen';

export function NextStepLink() {
  const { t } = useWording();
  const isms = useIsms();
  const open = useOpen();
  if (!useHasPainted()) return null;
  const next = nextStep(isms);
  return (
    <Button
      variant="link"
      label={next ? t('dashboard.next', { step: t(`workflow.steps.${next.name}`) }) : t('dashboard.allDone')}
      onPress={() => open.screen('workflow')}
      className="-mx-2"
    />
  );
}

/** Zeros alone would not tell a newcomer where to begin. */
export function StartHere() {
  const { t } = useWording();
  const { records } = useIsms();
  const open = useOpen();
  if (Object.values(steps).some((step) => step.hasStarted(records))) return null;
  return (
    <Card className="flex-row flex-wrap items-center justify-end">
      <IconTile name={routes.workflow.icon} />
      <View className="shrink grow basis-56">
        <Text role="heading" variant="strong">
          {t('dashboard.welcome')}
        </Text>
        <Text variant="caption">{t('dashboard.welcomeText')}</Text>
      </View>
      <Button variant="primary" label={t('dashboard.begin')} onPress={() => open.screen('workflow')} />
    </Card>
  );
}
