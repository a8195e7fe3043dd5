import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useEditor } from '@/components/workbench/form/editor';
import { formFor } from '@/components/workbench/form/Field';
import { RecordLine } from '@/components/workbench/RecordLine';
import { useWording } from '@/context/appearance';
import { linkedSource } from '@/domain/actions/action';
import { useIsms } from '@/hooks/useIsms';

const { Field, useValues } = formFor('actions');

function Origin({ name, title }: { name: 'sourceId' | 'followsActionId'; title: string }) {
  const { t, label } = useWording();
  const { records } = useIsms();
  const { change, readOnly } = useEditor();
  const entry = records.find(useValues(name)[name]);
  if (!entry) return null;
  return (
    <Card title={title} className="!gap-0 !pb-1">
      <RecordLine
        entry={entry}
        note={t(`${entry.kind}.one`)}
        trailing={
          !readOnly && (
            <IconButton
              icon="close"
              label={t('picker.unlink', { name: label(entry.kind, entry.record, records) })}
              onPress={() => change({ [name]: null })}
            />
          )
        }
      />
    </Card>
  );
}

/** Where the action came from. Once a record is linked, that record says what the source is. */
export function ActionSource() {
  const { t } = useWording();
  const { records } = useIsms();
  const { source, sourceId } = useValues('source', 'sourceId');
  const linked = linkedSource(sourceId, records);
  return (
    <>
      {linked ? (
        <Origin name="sourceId" title={`${t('actions.fields.source')}: ${t(`actions.sources.${linked}`)}`} />
      ) : (
        <Field name="source" />
      )}
      {!linked && source !== 'other' && (
        <Field name="sourceId" offers={({ record }) => linkedSource(record.id, records) === source} />
      )}
      <Origin name="followsActionId" title={t('actions.fields.followsActionId')} />
    </>
  );
}
