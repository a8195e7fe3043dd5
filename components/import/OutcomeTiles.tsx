import clsx from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { tintClass, toneColor } from '@/components/ui/tones';
import { useWording } from '@/context/appearance';
import { type Outcome, outcomes, type Preview } from '@/domain/import/preview';

const tones = {
  new: 'success',
  changed: 'info',
  unchanged: 'neutral',
  skipped: 'warning',
  refused: 'danger',
} as const;

/** The rows that the user asked for, or else those that most need a look. */
export function useShownOutcome({ rows }: Preview) {
  const [chosen, setChosen] = useState<Outcome>('refused');
  const shown = [chosen, 'refused' as const, ...outcomes].find((outcome) => rows[outcome].length > 0);
  return [shown, setChosen] as const;
}

interface Props {
  rows: Preview['rows'];
  shown: Outcome | undefined;
  onChange: (outcome: Outcome) => void;
}

export function OutcomeTiles({ rows, shown, onChange }: Props) {
  const { t, number } = useWording();
  return (
    <View role="radiogroup" aria-label={t('importing.rows')} className="flex-row flex-wrap gap-2">
      {outcomes.map((outcome) => {
        const { length } = rows[outcome];
        const tone = length > 0 ? tones[outcome] : 'neutral';
        const label = t(`importing.outcomes.${outcome}`);
        return (
          <Tap
            key={outcome}
            role="radio"
            aria-label={`${label}: ${number(length)}`}
            aria-checked={outcome === shown}
            disabled={length === 0}
            onPress={() => onChange(outcome)}
            className={clsx(
              'min-w-[104px] grow rounded-2xl border px-3 py-2',
              tintClass[tone],
              outcome === shown ? 'border-accent' : 'border-transparent',
            )}
          >
            <Text variant="title" color={toneColor(tone)}>
              {number(length)}
            </Text>
            <Text variant="tag" color={toneColor(tone)}>
              {label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
