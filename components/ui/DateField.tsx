import { lazy, Suspense, useState } from 'react';

import { useWording } from '@/context/appearance';
import { type Day, isDay } from '@/domain/calendar';

import { IconButton } from './IconButton';
import type { InputProps } from './Labelled';
import { ParsedField } from './ParsedField';
import type { TextFieldProps } from './TextField';

const CalendarSheet = lazy(() => import('./CalendarSheet'));

export function DateField(props: InputProps<Day | null> & Pick<TextFieldProps, 'ref'>) {
  const { t, date, readDate } = useWording();
  const [picking, setPicking] = useState(false);
  const day = props.value !== null && isDay(props.value) ? props.value : undefined;
  return (
    <>
      <ParsedField
        {...props}
        keyboardType="numbers-and-punctuation"
        placeholder={t('common.dateFormat')}
        shown={day ? date(day) : (props.value ?? '')}
        read={readDate}
        trailing={
          !props.readOnly && (
            <IconButton
              icon="calendar-clear-outline"
              label={`${t('common.pickDate')}: ${props.label}`}
              onPress={() => setPicking(true)}
            />
          )
        }
      />
      {picking && (
        <Suspense>
          <CalendarSheet
            title={props.label}
            day={day}
            onPick={props.onChange}
            onClose={() => setPicking(false)}
          />
        </Suspense>
      )}
    </>
  );
}
