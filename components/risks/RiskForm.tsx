import { AfterPaint } from '@/components/ui/AfterPaint';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { formFor } from '@/components/workbench/form/Field';
import { More } from '@/components/workbench/form/More';
import type { RecordProps } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { residualScoreOf, scoreOf } from '@/domain/risks/rating';
import { standingAcceptance } from '@/domain/risks/state';
import { useIsms } from '@/hooks/useIsms';

import { AcceptanceList } from './AcceptanceList';
import { RatingWarnings, RiskNotices } from './RiskNotices';
import { ScoreTag } from './RiskTags';

const { Field, useValues } = formFor('risks');

function Ratings({ acceptedScore }: { acceptedScore?: number | null }) {
  const { t } = useWording();
  const values = useValues('likelihood', 'impact', 'resLikelihood', 'resImpact');
  const residual = residualScoreOf(values);
  return (
    <>
      <Columns minWidth={280}>
        <Card title={t('risks.firstRating')} aside={<ScoreTag score={scoreOf(values)} />} className="grow">
          <Field name="likelihood" />
          <Field name="impact" />
        </Card>
        <Card title={t('risks.residual')} aside={<ScoreTag score={residual} />} className="grow">
          <Field name="resLikelihood" />
          <Field name="resImpact" />
        </Card>
      </Columns>
      {residual !== acceptedScore && <RatingWarnings score={scoreOf(values)} residual={residual} />}
    </>
  );
}

export function RiskForm({ record }: Partial<RecordProps<'risks'>>) {
  const { records } = useIsms();
  return (
    <>
      {record && <RiskNotices record={record} />}
      <Field name="title" />
      <Columns>
        <Field name="assetId" />
        <Field name="ownerId" />
      </Columns>
      <Columns>
        <Field name="threatId" />
        <Field name="vulnerabilityId" />
      </Columns>
      <Ratings acceptedScore={record && standingAcceptance(record, records)?.residualScore} />
      <Field name="treatment" />
      <Field name="measureIds" />
      <AfterPaint>
        {record && <AcceptanceList record={record} />}
        <More>
          <Field name="description" />
          <Field name="existingControls" />
          <Field name="furtherAssetIds" />
          <Columns>
            <Field name="assessedOn" />
            <Field name="ref" />
          </Columns>
        </More>
      </AfterPaint>
    </>
  );
}
