import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { OnShortcut } from '@/components/ui/OnShortcut';
import { useEditor } from '@/components/workbench/form/editor';
import { AnyField } from '@/components/workbench/form/Field';
import { RecordForm } from '@/components/workbench/form/RecordForm';
import { useWording } from '@/context/appearance';
import type { FieldName } from '@/domain/records/types';
import { useHasDraft } from '@/hooks/useHasDraft';
import { useIsms } from '@/hooks/useIsms';

function SaveWhenChanged() {
  const { t } = useWording();
  const { kind, id, save, discard } = useEditor();
  if (!useHasDraft(kind, id)) return null;
  return (
    <View className="mt-3 flex-row gap-2.5">
      <Button label={t('common.discard')} onPress={discard} />
      <Button variant="primary" label={t('common.save')} onPress={save} />
      <OnShortcut shortcut="save" run={save} />
    </View>
  );
}

function Setting<K extends 'organisation' | 'criteria'>({
  kind,
  ...field
}: {
  kind: K;
  name: FieldName<K>;
  note?: string;
}) {
  return (
    <RecordForm kind={kind} record={useIsms().records.get(kind, kind)}>
      <AnyField {...field} />
      <SaveWhenChanged />
    </RecordForm>
  );
}

export function OrganisationSection() {
  const { t } = useWording();
  return (
    <Card large title={t('organisation.one')}>
      <Columns>
        <Setting kind="organisation" name="name" />
        <Setting kind="criteria" name="acceptThreshold" note={t('criteria.thresholdNote')} />
      </Columns>
    </Card>
  );
}
