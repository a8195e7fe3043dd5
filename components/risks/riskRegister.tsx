import { Tag } from '@/components/ui/Tag';
import { RowText } from '@/components/workbench/list/Row';
import type { RecordProps, Register } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { riskFlags, riskList } from '@/domain/risks/list';
import { scoreOf } from '@/domain/risks/rating';
import { useIsms } from '@/hooks/useIsms';

import { AcceptButton } from './AcceptButton';
import { RiskForm } from './RiskForm';
import { RiskMenu } from './RiskMenu';
import { RiskStateTag, ScoreTag } from './RiskTags';

function RiskRow({ record }: RecordProps<'risks'>) {
  const { t, title } = useWording();
  const isms = useIsms();
  const asset = isms.records.get('assets', record.assetId);
  // A risk without a title of its own goes by threat and asset, and the asset stands below.
  const threat = record.title ? undefined : isms.records.get('threats', record.threatId);
  return (
    <RowText
      title={threat?.title ?? title('risks', record, isms.records)}
      caption={[record.ref, asset?.name]}
      personId={record.ownerId}
    >
      <ScoreTag score={scoreOf(record)} />
      <RiskStateTag record={record} />
      {riskFlags(record, isms).map((flag) => (
        <Tag key={flag} tone="warning" label={t(`risks.flags.${flag}`)} />
      ))}
    </RowText>
  );
}

export const riskRegister: Register<'risks'> = {
  list: riskList,
  Row: RiskRow,
  rowHeight: 97,
  Form: RiskForm,
  Status: RiskStateTag,
  FormActions: AcceptButton,
  RecordMenu: RiskMenu,
};
