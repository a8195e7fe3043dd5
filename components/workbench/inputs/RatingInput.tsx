import { useState } from 'react';

import type { InputProps } from '@/components/ui/Labelled';
import { OnShortcut } from '@/components/ui/OnShortcut';
import { Segments } from '@/components/ui/Segments';
import { digitKeys } from '@/constants/shortcuts';
import { useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import type { Scale } from '@/domain/records/fields';
import { criteriaOf } from '@/domain/risks/criteria';
import { stepMeaning } from '@/domain/wording/values';
import { useFromRecords } from '@/hooks/useIsms';

interface Props extends InputProps<number | null> {
  scale: Scale;
  steps: number;
  /** Pressing the chosen step again takes the rating away. */
  clearable?: boolean;
}

export function RatingInput({ scale, steps, clearable, ...input }: Props) {
  const wording = useWording();
  const criteria = useFromRecords(criteriaOf);
  const meanings = Array.from({ length: steps }, (_, index) =>
    stepMeaning(scale, index + 1, wording, criteria),
  );
  const chosen = meanings[(input.value ?? 0) - 1];
  // iOS reports no focus. There a press takes the digits, and binding them anew puts this rating ahead of the others.
  const [turn, setTurn] = useState(0);
  const takeDigits = () => setTurn(turn + 1);

  return (
    <>
      <Segments
        {...input}
        note={chosen ? present([chosen.label, chosen.definition]).join(': ') : wording.t('risks.unrated')}
        options={meanings.map(({ label }, index) => ({
          value: index + 1,
          label: String(index + 1),
          name: `${index + 1} ${label}`,
        }))}
        onChange={(step) => {
          takeDigits();
          input.onChange(clearable && step === input.value ? null : step);
        }}
        onFocus={takeDigits}
        onBlur={() => setTurn(0)}
      />
      {turn > 0 &&
        !input.readOnly &&
        digitKeys
          .slice(0, steps)
          .map((key) => (
            <OnShortcut key={`${turn}/${key}`} shortcut={key} run={() => input.onChange(Number(key))} />
          ))}
    </>
  );
}
