import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { FieldError } from '@/components/ui/Labelled';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { formFor, useField } from '@/components/workbench/form/Field';
import { useWording } from '@/context/appearance';
import { ratingSteps } from '@/domain/risks/rating';
import { builtInStep } from '@/domain/wording/values';

const { useValues } = formFor('criteria');

/** The five steps of a scale. An empty field shows the built-in words, which then stay in force. */
export function ScaleCard({ scale }: { scale: 'likelihood' | 'impact' }) {
  const wording = useWording();
  const { label, onChange, error, readOnly } = useField(scale);
  const steps = useValues(scale)[scale];

  return (
    <Card title={label}>
      <Text variant="caption">{wording.t(`criteria.scaleNotes.${scale}`)}</Text>
      {ratingSteps.map((step) => {
        const name = `step${step}` as const;
        return (
          <View key={step} className="flex-row items-start gap-3 border-t border-line pb-1 pt-3">
            <View className="mt-7 min-h-10 min-w-10 items-center justify-center rounded-xl bg-accent-tint">
              <Text variant="heading" color="accent">
                {step}
              </Text>
            </View>
            <View className="flex-1">
              <Columns minWidth={220}>
                {(['label', 'definition'] as const).map((part) => (
                  <TextField
                    key={part}
                    label={wording.t(`criteria.parts.${part}`)}
                    aria-label={`${label} ${step}: ${wording.t(`criteria.parts.${part}`)}`}
                    placeholder={builtInStep(scale, step, wording)[part]}
                    readOnly={readOnly}
                    value={steps[name][part]}
                    onChange={(text) => onChange({ ...steps, [name]: { ...steps[name], [part]: text } })}
                  />
                ))}
              </Columns>
            </View>
          </View>
        );
      })}
      <FieldError error={error} />
    </Card>
  );
}
