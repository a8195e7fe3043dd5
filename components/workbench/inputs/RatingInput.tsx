import type { InputProps } from '@/components/ui/Labelled';
import { Segments } from '@/components/ui/Segments';
import { useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import type { Scale } from '@/domain/records/fields';
import { stepMeaning } from '@/domain/wording/values';
import { useIsms } from '@/hooks/useIsms';

interface Props extends InputProps<number | null> {
  scale: Scale;
  steps: number;
  /** Pressing the chosen step again takes the rating away. */
  clearable?: boolean;
}

export function RatingInput({ scale, steps, clearable, ...input }: Props) {
  const wording = useWording();
  const { records } = useIsms();
  const meanings = Array.from({ length: steps }, (_, index) =>
    stepMeaning(scale, index + 1, wording, records),
  );
  const chosen = meanings[(input.value ?? 0) - 1];
  return (
    <Segments
      {...input}
      note={chosen ? present([chosen.label, chosen.definition]).join(': ') : wording.t('risks.unrated')}
      options={meanings.map(({ label }, index) => ({
        value: index + 1,
        label: String(index + 1),
        name: `${index + 1} ${label}`,
      }))}
      onChange={(step) => input.onChange(clearable && step === input.value ? null : step)}
    />
  );
}
