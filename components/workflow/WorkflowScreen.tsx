import { View } from 'react-native';

import { RuleSheet } from '@/components/readiness/RuleSheet';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { stepNames, stepProgress } from '@/domain/workflow/steps';
import { useIsms } from '@/hooks/useIsms';
import { useParams } from '@/hooks/useParams';

import { StepCard } from './StepCard';

export function WorkflowScreen() {
  const { t } = useWording();
  const isms = useIsms();
  const [params, setParams] = useParams();
  const all = stepNames.map((name) => stepProgress(name, isms));
  const unfinished = all.filter(({ state }) => state !== 'done');
  const done = all.length - unfinished.length;
  const opened = unfinished.flatMap(({ gaps }) => gaps).find(({ name }) => name === params.gap);

  return (
    <Page title={t('routes.workflow')}>
      <Card large title={t('workflow.summary', { done, total: all.length })}>
        <ProgressBar label={t('routes.workflow')} share={done / all.length} />
        <Text variant="caption">{t('workflow.intro')}</Text>
      </Card>
      <View className="gap-2">
        {all.map((step, index) => (
          <StepCard
            key={step.name}
            step={step}
            number={index + 1}
            isNext={step === unfinished[0]}
            onShow={({ name }) => setParams({ gap: name })}
          />
        ))}
      </View>
      {opened && (
        <RuleSheet
          rule={opened.rule}
          title={t(`workflow.needs.${opened.name}`)}
          onClose={() => setParams({ gap: undefined })}
        />
      )}
    </Page>
  );
}
