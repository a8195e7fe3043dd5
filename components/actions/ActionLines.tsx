import { Card } from '@/components/ui/Card';
import { ShortList } from '@/components/ui/ShortList';
import { useEditor } from '@/components/workbench/form/editor';
import { RecordLine } from '@/components/workbench/RecordLine';
import { useWording } from '@/context/appearance';
import type { Action } from '@/domain/actions/action';
import { actionsFrom } from '@/domain/actions/state';
import { present } from '@/domain/collections';
import { sortedBy } from '@/domain/lists/sorting';
import { nameOf } from '@/domain/organisation/user';
import { refOf } from '@/domain/records/titles';
import { useIsms } from '@/hooks/useIsms';

export function ActionLines({ actions }: { actions: readonly Action[] }) {
  const { date } = useWording();
  const { records } = useIsms();
  return (
    <ShortList
      items={sortedBy(actions, refOf)}
      keyOf={({ id }) => id}
      renderItem={(record) => (
        <RecordLine
          entry={{ kind: 'actions', record }}
          note={present([nameOf(record.responsibleId, records), record.due && date(record.due)]).join(' · ')}
        />
      )}
    />
  );
}

export function ActionsCard({ title, actions }: { title: string; actions: readonly Action[] }) {
  if (actions.length === 0) return null;
  return (
    <Card title={title} className="!gap-0 !pb-1">
      <ActionLines actions={actions} />
    </Card>
  );
}

/** What the form's finding or incident has led to. */
export function RaisedActions() {
  const { t } = useWording();
  return <ActionsCard title={t('actions.many')} actions={actionsFrom(useEditor().id, useIsms().records)} />;
}
