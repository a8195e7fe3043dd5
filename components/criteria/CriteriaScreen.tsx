import { View } from 'react-native';

import { SettingsHeader } from '@/components/settings/SettingsScreen';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Text } from '@/components/ui/Text';
import { RecordDetail } from '@/components/workbench/detail/RecordDetail';
import { formFor } from '@/components/workbench/form/Field';
import { useWording } from '@/context/appearance';
import { useIsms } from '@/hooks/useIsms';

import { ScaleCard } from './ScaleCard';
import { ThresholdMatrix } from './ThresholdMatrix';

const { Field, useValues } = formFor('criteria');

function Acceptance() {
  const { t } = useWording();
  const { acceptThreshold } = useValues('acceptThreshold');
  return (
    <Card title={t('criteria.acceptance')}>
      <Columns minWidth={280}>
        <View className="gap-1.5">
          <Field name="acceptThreshold" />
          <Text variant="caption" className="mb-2.5 px-1">
            {t('criteria.thresholdNote')}
          </Text>
          <Field name="reviewMonths" />
          <Text variant="caption" className="px-1">
            {t('criteria.intervalNote')}
          </Text>
        </View>
        <ThresholdMatrix threshold={acceptThreshold} />
      </Columns>
    </Card>
  );
}

export function CriteriaScreen() {
  const { t } = useWording();
  const { records } = useIsms();
  return (
    <View className="flex-1 bg-canvas">
      <SettingsHeader current="criteria" />
      <RecordDetail
        kind="criteria"
        record={records.get('criteria', 'criteria')}
        newTitle={t('criteria.builtIn')}
      >
        <Acceptance />
        <ScaleCard scale="likelihood" />
        <ScaleCard scale="impact" />
      </RecordDetail>
    </View>
  );
}
