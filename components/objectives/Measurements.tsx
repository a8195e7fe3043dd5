import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useShowDialog } from '@/components/ui/DialogHost';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import type { RecordProps } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import { measurementInWords, standingInWords, withUnit } from '@/domain/objectives/inWords';
import type { Measurement } from '@/domain/objectives/measurement';
import { hasCurrentMeasurement, measurementsOf, trendOf } from '@/domain/objectives/progress';
import { mayAddTo } from '@/domain/permissions/grants';
import { edit } from '@/domain/writing/edit';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useWrite } from '@/hooks/useWrite';

import { MeasurementChart } from './MeasurementChart';
import { MeasurementSheet } from './MeasurementSheet';
import { ObjectiveBar } from './ObjectiveProgress';

/** An objective's progress, its chart, and the same values as a list. */
export function Measurements({ record: objective }: RecordProps<'objectives'>) {
  const wording = useWording();
  const { t, date } = wording;
  const isms = useIsms();
  const write = useWrite();
  const showDialog = useShowDialog();
  const disabled = !mayAddTo(useActor(), 'measurements', { kind: 'objectives', record: objective });
  const measurements = measurementsOf(objective, isms.records);
  const trend = trendOf(objective, isms.records);

  const showSheet = (measurement?: Measurement) =>
    showDialog((close) => (
      <MeasurementSheet objective={objective} measurement={measurement} onClose={close} />
    ));

  const remove = ({ id }: Measurement) =>
    write(
      [edit('measurements', id, { deleted: true })],
      t('detail.deleted', { kind: t('measurements.one') }),
    );

  function renderItem(measurement: Measurement) {
    const name = measurementInWords(measurement, objective, wording);
    return (
      <View className="-mr-2 flex-row items-center py-1">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <Text variant="strong" className="min-w-16">
            {withUnit(measurement.value, objective, wording)}
          </Text>
          <Text variant="caption" className="shrink">
            {present([measurement.date && date(measurement.date), measurement.note]).join(' · ')}
          </Text>
        </View>
        <IconButton
          icon="create-outline"
          label={t('measurements.edit', { name })}
          disabled={disabled}
          onPress={() => showSheet(measurement)}
        />
        <IconButton
          icon="trash-outline"
          label={t('common.remove', { name })}
          disabled={disabled}
          onPress={() => void remove(measurement)}
        />
      </View>
    );
  }

  return (
    <Card
      title={t('measurements.many')}
      aside={
        <Button
          variant="link"
          icon="add"
          label={t('measurements.log')}
          disabled={disabled}
          onPress={showSheet}
        />
      }
    >
      {measurements.length === 0 ? (
        <Text variant="caption">{t('measurements.none')}</Text>
      ) : (
        <>
          <Text color="muted">
            {present([
              standingInWords(objective, isms.records, wording),
              trend && t(`objectives.trends.${trend}`),
            ]).join(' · ')}
          </Text>
          <ObjectiveBar record={objective} />
          {!hasCurrentMeasurement(objective, isms) && (
            <Notice tone="warning" text={t('measurements.outdated')} />
          )}
          <MeasurementChart objective={objective} measurements={measurements} />
          <View className="-mb-2">
            <ShortList
              items={[...measurements].reverse()}
              keyOf={({ id }) => id}
              renderItem={renderItem}
              first={3}
            />
          </View>
        </>
      )}
    </Card>
  );
}
