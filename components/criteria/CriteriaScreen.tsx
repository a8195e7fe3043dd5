import { View } from 'react-native';

import { SettingsHeader } from '@/components/settings/SettingsScreen';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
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
        <View className="gap-4">
          <Field name="acceptThreshold" note={t('criteria.thresholdNote')} />
          <Field name="reviewMonths" note={t('criteria.intervalNote')} />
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
