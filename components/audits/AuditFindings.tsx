import { View } from 'react-native';

import { ActionLines } from '@/components/actions/ActionLines';
import { RaiseButton } from '@/components/actions/RaiseButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useShowDialog } from '@/components/ui/DialogHost';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import { useEditor } from '@/components/workbench/form/editor';
import { RecordSheet } from '@/components/workbench/form/RecordSheet';
import { RecordLine } from '@/components/workbench/RecordLine';
import { useWording } from '@/context/appearance';
import { raiseFromFinding } from '@/domain/actions/raise';
import { actionsFrom } from '@/domain/actions/state';
import { type Finding, findingClass } from '@/domain/audits/finding';
import { findingsOf } from '@/domain/audits/state';
import { sortedBy } from '@/domain/lists/sorting';
import { refOf } from '@/domain/records/titles';
import { useIsms } from '@/hooks/useIsms';

import { FindingFields } from './FindingFields';

function FindingLine({ finding }: { finding: Finding }) {
  const { t } = useWording();
  const actions = actionsFrom(finding.id, useIsms().records);
  return (
    <View role="group" aria-label={finding.ref}>
      <RecordLine entry={{ kind: 'findings', record: finding }} note={t(findingClass(finding))} />
      <View className="mb-2 border-l-2 border-line pl-3">
        <ActionLines actions={actions} />
        {actions.length === 0 && (
          <RaiseButton
            kind="findings"
            id={finding.id}
            raise={raiseFromFinding}
            variant="link"
            className="-ml-2 self-start"
          />
        )}
      </View>
    </View>
  );
}

/** The findings of the form's audit, each with the actions that it raised. */
export function AuditFindings() {
  const { t } = useWording();
  const editor = useEditor();
  const showDialog = useShowDialog();
  const findings = sortedBy(findingsOf(editor, useIsms().records), refOf);

  // A finding names a stored audit, so what the form shows is saved first.
  async function add() {
    if (!(await editor.save())) return;
    showDialog((close) => (
      <RecordSheet
        kind="findings"
        parentId={editor.id}
        preset={{ auditId: editor.id }}
        title={t('findings.new')}
        onClose={close}
      >
        <FindingFields />
      </RecordSheet>
    ));
  }

  return (
    <Card
      title={t('findings.many')}
      aside={
        <Button
          variant="link"
          icon="add"
          label={t('findings.add')}
          disabled={editor.readOnly}
          onPress={add}
        />
      }
    >
      {findings.length === 0 ? (
        <Text variant="caption">{t('findings.purpose')}</Text>
      ) : (
        <View className="-my-2">
          <ShortList
            items={findings}
            keyOf={({ id }) => id}
            renderItem={(each) => <FindingLine finding={each} />}
          />
        </View>
      )}
    </Card>
  );
}
