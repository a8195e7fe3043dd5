import { Card } from '@/components/ui/Card';
import { useShowDialog } from '@/components/ui/DialogHost';
import { useEditor } from '@/components/workbench/form/editor';
import { useWording } from '@/context/appearance';
import { subjectKinds } from '@/domain/approvals/approval';

import { Approvals, ApproveButton } from './Approvals';
import { ApprovalTag } from './ApprovalTag';
import { ApproveSheet } from './ApproveSheet';

/** Closes the form of every record that can be approved. Controls are approved together, above their table. */
export function ApprovalSection() {
  const { t } = useWording();
  const editor = useEditor();
  const showDialog = useShowDialog();
  const kind = subjectKinds.find((each) => each === editor.kind);
  if (!kind || kind === 'controls' || editor.isNew) return null;
  const subject = { kind, id: editor.id };

  // An approval freezes stored values, so what the form shows is saved first.
  async function approve() {
    if (await editor.save()) showDialog((close) => <ApproveSheet subject={subject} onClose={close} />);
  }

  return (
    <Card title={t('approvals.one')} aside={<ApprovalTag subject={subject} />}>
      <Approvals subject={subject} />
      <ApproveButton subject={subject} onPress={approve} className="self-start" />
    </Card>
  );
}
