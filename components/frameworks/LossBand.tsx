import { Text } from '@/components/ui/Text';
import { formFor } from '@/components/workbench/form/Field';
import { useWording } from '@/context/appearance';
import { lossBandOf } from '@/domain/frameworks/iso31000/lossBands';
import { criteriaOf } from '@/domain/risks/criteria';
import { useIsms } from '@/hooks/useIsms';

const { useValues } = formFor('risks');

/** What the impact in the form means in money. */
export function LossBand() {
  const wording = useWording();
  const { impact } = useValues('impact');
  const band = lossBandOf(impact, criteriaOf(useIsms().records), wording);
  if (!impact || !band) return null;
  return (
    <Text variant="caption">{wording.t('frameworks.iso31000.bands.meaning', { step: impact, band })}</Text>
  );
}
