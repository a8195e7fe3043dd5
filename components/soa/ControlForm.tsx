import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formFor } from '@/components/workbench/form/Field';
import { More } from '@/components/workbench/form/More';
import { Backlinks } from '@/components/workbench/links/Backlinks';
import type { RecordProps } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { lacksInclusionReason } from '@/domain/controls/control';
import { answerOf } from '@/domain/wording/values';

const { Field, useValues } = formFor('controls');

/** Some catalogues put a whole requirement into the title, which the header cuts short. */
const longTitle = 55;

function Naming() {
  return (
    <>
      <Columns minWidth={150}>
        <Field name="ref" />
        <Field name="catalogue" />
      </Columns>
      <Field name="title" />
    </>
  );
}

/** The decision comes first: an existing control's name is rarely touched again. */
export function ControlForm({ record }: Partial<RecordProps<'controls'>>) {
  const { t } = useWording();
  const decision = useValues('applicable', 'justification', 'inclusionReasons');
  const { applicable } = decision;
  return (
    <>
      {!record && <Naming />}
      {record && record.title.length > longTitle && record.title !== record.description && (
        <Text selectable>{record.title}</Text>
      )}
      <Field name="applicable" />
      <Field name="justification" />
      {applicable === true && <Field name="inclusionReasons" />}
      {lacksInclusionReason(decision) && <Notice text={t('controls.whyIncluded')} />}
      {applicable === true && <Field name="implStatus" />}
      <Backlinks
        kind="measures"
        field="controlIds"
        placeholder={t(`controls.noMeasures.${answerOf(applicable)}`)}
      />
      {record?.description ? <Field name="description" /> : null}
      <More>
        {record && <Naming />}
        {!record?.description && <Field name="description" />}
        <Columns minWidth={150}>
          <Field name="section" />
          <Field name="externalId" />
        </Columns>
      </More>
    </>
  );
}
