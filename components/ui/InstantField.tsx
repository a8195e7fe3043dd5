import { useId } from 'react';
import { View } from 'react-native';

import { useServices } from '@/context/app';
import { useTextScale, useWording } from '@/context/appearance';
import { dayOf, type Instant, instantAt, isInstant, minuteOf, readTime, timeOf } from '@/domain/calendar';

import { DateField } from './DateField';
import { IconButton } from './IconButton';
import { FieldError, type InputProps } from './Labelled';
import { ParsedField } from './ParsedField';
import type { TextFieldProps } from './TextField';

/** Joins a date and a time that make no instant yet, so the form shows its error and loses neither. */
const separator = '\t';

const partsOf = (value: string) =>
  isInstant(value) ? [dayOf(value), timeOf(value)] : value.split(separator);

/** A date and a time of day, in local time. */
export function InstantField({
  label,
  value,
  onChange,
  error,
  readOnly,
  ref,
}: InputProps<Instant | null> & Pick<TextFieldProps, 'ref'>) {
  const { t } = useWording();
  const { clock } = useServices();
  const textScale = useTextScale();
  const errorId = useId();
  const description = error ? { 'aria-describedby': errorId, accessibilityHint: error } : undefined;
  const [day = '', time = ''] = partsOf(value ?? '');

  function change(nextDay: string, nextTime: string) {
    onChange(nextDay || nextTime ? (instantAt(nextDay, nextTime) ?? nextDay + separator + nextTime) : null);
  }

  const takeNow = () => onChange(minuteOf(clock.now()));

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-end gap-2">
        <View className="shrink grow" style={{ flexBasis: 160 * textScale }}>
          <DateField
            ref={ref}
            {...description}
            label={label}
            value={day || null}
            onChange={(next) => change(next ?? '', time)}
            readOnly={readOnly}
          />
        </View>
        <View style={{ width: 120 * textScale }}>
          <ParsedField
            {...description}
            label={t('common.time')}
            aria-label={`${label}: ${t('common.time')}`}
            placeholder={t('common.timeFormat')}
            keyboardType="numbers-and-punctuation"
            value={time || null}
            shown={time}
            read={readTime}
            onChange={(next) => change(day, next ?? '')}
            readOnly={readOnly}
            trailing={
              !readOnly && (
                <IconButton icon="time-outline" label={`${label}: ${t('common.now')}`} onPress={takeNow} />
              )
            }
          />
        </View>
      </View>
      <FieldError id={errorId} error={error} />
    </View>
  );
}
