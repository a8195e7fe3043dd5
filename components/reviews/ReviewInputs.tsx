import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import { ActionsCard } from '@/components/actions/ActionLines';
import { FieldError } from '@/components/ui/Labelled';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useEditor } from '@/components/workbench/form/editor';
import { formFor, useField } from '@/components/workbench/form/Field';
import { useWording } from '@/context/appearance';
import { actionsFrom } from '@/domain/actions/state';
import { isDay } from '@/domain/calendar';
import { mapValues } from '@/domain/collections';
import { factsFor, factsOf, previousReview } from '@/domain/reviews/facts';
import { reviewInputNames, reviewInputs } from '@/domain/reviews/review';
import { useIsms } from '@/hooks/useIsms';

import { FactTable } from './FactTable';

const { useValues } = formFor('reviews');

/** The period's description and a table for each input. They are kept, so that typing redraws none of them. */
function useFacts() {
  const { t, field, date: dateInWords } = useWording();
  // Counting passes over every record, and a save should not wait for that.
  const isms = useDeferredValue(useIsms());
  const { id } = useEditor();
  const { date: typed, finalisedAt, facts: frozen } = useValues('date', 'finalisedAt', 'facts');
  const date = typed !== null && isDay(typed) ? typed : isms.today;

  return useMemo(() => {
    const facts = factsOf({ id, date, finalisedAt, facts: frozen }, isms);
    const previous = previousReview({ id, date }, isms.records);
    const to = dateInWords(date);
    return {
      period: facts.since
        ? t('reviews.period', { from: dateInWords(facts.since), to })
        : t('reviews.firstPeriod', { to }),
      // They go on changing, so a finalised review keeps to its figures.
      earlierActions: previous && !finalisedAt ? actionsFrom(previous.id, isms.records) : [],
      tables: mapValues(reviewInputs, (_, name) => {
        const own = factsFor(name, facts);
        return own.length > 0 && <FactTable label={field('reviews', `inputs.${name}`)} facts={own} />;
      }),
    };
  }, [id, date, finalisedAt, frozen, isms, t, field, dateInWords]);
}

/** The ten inputs of clause 9.3, each beside what the records say about it. */
export function ReviewInputs() {
  const { t, field, hint } = useWording();
  const { inputs } = useValues('inputs');
  const { label, onChange, error, readOnly } = useField('inputs');
  const { period, earlierActions, tables } = useFacts();

  return (
    <View role="group" aria-label={label} className="mt-2 gap-5">
      <View className="gap-1 px-1">
        <Text role="heading" variant="heading">
          {t('reviews.inputsHeading')}
        </Text>
        <Text variant="caption">{period}</Text>
      </View>
      <FieldError error={error} />
      <ActionsCard title={t('reviews.earlierActions')} actions={earlierActions} />
      {reviewInputNames.map((name) => (
        <View key={name} className="flex-row flex-wrap gap-x-4 gap-y-2">
          <View className="shrink grow basis-72">
            <TextField
              multiline
              label={field('reviews', `inputs.${name}`)}
              placeholder={readOnly ? undefined : hint('reviews', `inputs.${name}`)}
              value={inputs[name]}
              onChange={(text) => onChange({ ...inputs, [name]: text })}
              readOnly={readOnly}
            />
          </View>
          {tables[name] && <View className="shrink grow basis-72">{tables[name]}</View>}
        </View>
      ))}
    </View>
  );
}
