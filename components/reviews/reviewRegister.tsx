import { Columns } from '@/components/ui/Columns';
import { DueDate } from '@/components/ui/DueDate';
import { Tag } from '@/components/ui/Tag';
import { formFor } from '@/components/workbench/form/Field';
import { More } from '@/components/workbench/form/More';
import { RowText } from '@/components/workbench/list/Row';
import type { RecordProps, Register } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { reviewList, reviewStatus } from '@/domain/reviews/list';
import { isFinalised, missingInputs, reviewInputNames } from '@/domain/reviews/review';
import { useIsms } from '@/hooks/useIsms';

import { Decisions } from './Decisions';
import { FinaliseButton, FinalisedNotice } from './Finalising';
import { ReviewInputs } from './ReviewInputs';

const { Field } = formFor('reviews');

function ReviewStatus({ record }: RecordProps<'reviews'>) {
  const { t } = useWording();
  return (
    <Tag
      tone={isFinalised(record) ? 'success' : 'info'}
      label={t(`reviews.statuses.${reviewStatus(record)}`)}
    />
  );
}

function ReviewRow({ record }: RecordProps<'reviews'>) {
  const { t, title } = useWording();
  const { records, today } = useIsms();
  const total = reviewInputNames.length;
  return (
    <RowText
      title={title('reviews', record, records)}
      caption={[
        record.ref,
        t('reviews.inputsFilled', { filled: total - missingInputs(record).length, total }),
        t('reviews.decisionCount', { count: record.decisions.length }),
      ]}
      personId={record.finalisedBy}
    >
      <ReviewStatus record={record} />
      {record.date !== null && <DueDate day={record.date} today={today} settled={isFinalised(record)} />}
    </RowText>
  );
}

function ReviewForm({ record }: Partial<RecordProps<'reviews'>>) {
  return (
    <>
      {record && <FinalisedNotice record={record} />}
      <Columns>
        <Field name="title" />
        <Field name="date" />
      </Columns>
      <Field name="attendees" />
      <ReviewInputs />
      <Decisions />
      <More>
        <Field name="ref" />
      </More>
    </>
  );
}

export const reviewRegister: Register<'reviews'> = {
  list: reviewList,
  title: 'reviews.heading',
  Row: ReviewRow,
  rowHeight: 97,
  Form: ReviewForm,
  Status: ReviewStatus,
  FormActions: FinaliseButton,
};
