import { Select } from '@/components/ui/Select';
import { useField } from '@/components/workbench/form/Field';
import { useWording } from '@/context/appearance';
import { unique } from '@/domain/collections';
import { cataloguesOf } from '@/domain/controls/control';
import { useIsms } from '@/hooks/useIsms';

export function CatalogueField() {
  const { t } = useWording();
  const input = useField('tkgCatalogue');
  const names = unique(['', ...cataloguesOf(useIsms().records), String(input.value)]);
  const options = names.map((value) => ({ value, label: value || t('frameworks.tkg.noCatalogue') }));
  return <Select<unknown> {...input} options={options} />;
}
