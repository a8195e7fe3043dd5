import { RowText } from '@/components/workbench/list/Row';
import type { RecordProps } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';

import { NeedTags } from './AssetSummary';

export const templateRowHeight = 93;

export function TemplateRow({ record }: RecordProps<'assetTemplates'>) {
  const { t } = useWording();
  return (
    <RowText title={record.name} caption={[t(`assets.kinds.${record.kind}`), record.type]}>
      <NeedTags record={record} />
    </RowText>
  );
}
