import { OnShortcut } from '@/components/ui/OnShortcut';
import { Text } from '@/components/ui/Text';
import { RecordDetail } from '@/components/workbench/detail/RecordDetail';
import { formFor } from '@/components/workbench/form/Field';
import { useWording } from '@/context/appearance';
import type { RequirementCheck } from '@/domain/frameworks/grundschutz/requirementCheck';
import { useIsms } from '@/hooks/useIsms';

const { Field } = formFor('requirementChecks');

export function CheckDetail({ check, onClose }: { check: RequirementCheck; onClose: () => void }) {
  const { t } = useWording();
  const wording = useIsms().records.get('controls', check.controlId)?.description;
  return (
    <RecordDetail
      kind="requirementChecks"
      record={check}
      newTitle={t('requirementChecks.one')}
      closable
      onClose={onClose}
    >
      {wording ? (
        <Text selectable color="muted">
          {wording}
        </Text>
      ) : null}
      <Field name="status" />
      <Field name="note" />
      <Field name="measureIds" createWith={{ controlIds: [check.controlId] }} />
      <Field name="checkedOn" />
      <OnShortcut shortcut="ArrowLeft" run={onClose} />
    </RecordDetail>
  );
}
