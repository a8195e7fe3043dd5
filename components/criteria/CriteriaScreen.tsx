import { View } from 'react-native';

import { SettingsHeader } from '@/components/settings/SettingsScreen';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { RecordDetail } from '@/components/workbench/detail/RecordDetail';
import { formFor } from '@/components/workbench/form/Field';
import { useWidth, useWording } from '@/context/appearance';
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
  const isPhone = useWidth() === 'phone';
  return (
    <View className="flex-1 overflow-hidden bg-canvas">
      <SettingsHeader current="criteria" />
      {/* The header keeps the narrower margin of the list of people, so that its tabs stay in place. */}
      <View className={isPhone ? 'flex-1' : '-mx-2 flex-1'}>
        <RecordDetail
          kind="criteria"
          record={records.get('criteria', 'criteria')}
          newTitle={t('criteria.builtIn')}
          newCaption={t('criteria.inForce')}
        >
          <Acceptance />
          <ScaleCard scale="likelihood" />
          <ScaleCard scale="impact" />
        </RecordDetail>
      </View>
    </View>
  );
}
