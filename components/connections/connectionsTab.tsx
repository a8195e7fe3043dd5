import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ShortList } from '@/components/ui/ShortList';
import { RecordLine } from '@/components/workbench/RecordLine';
import type { DetailTab } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { groupBy } from '@/domain/collections';
import { isShown } from '@/domain/frameworks/chosen';
import { sortedBy } from '@/domain/lists/sorting';
import { describe, fieldOf } from '@/domain/records/descriptions';
import { type Connection, linksFrom, linksTo } from '@/domain/records/links';
import { refOf } from '@/domain/records/titles';
import type { Entry, Kind } from '@/domain/records/types';
import { useIsms } from '@/hooks/useIsms';

import { Chain } from './Chain';

interface GroupProps {
  title: string;
  /** The kind whose fields hold the links. */
  holder: Kind;
  connections: readonly Connection[];
}

function Group({ title, holder, connections }: GroupProps) {
  const { field, number } = useWording();
  return (
    <Card title={`${title} · ${number(connections.length)}`} className="!gap-0 !pb-1">
      <ShortList
        items={connections}
        first={6}
        keyOf={(each) => `${each.field}/${each.record.id}`}
        renderItem={(each) => <RecordLine entry={each} note={field(holder, each.field)} />}
      />
    </Card>
  );
}

function Connections({ entry }: { entry: Entry }) {
  const { t } = useWording();
  const { records } = useIsms();
  const outgoing = linksFrom(entry, records).filter(({ field }) =>
    isShown(fieldOf(entry.kind, field), records),
  );
  // Signatures and measurements have no screen of their own: they stand on their parent's.
  const incoming = linksTo(entry, records).filter(
    ({ kind, field }) => !describe(kind).parentField && isShown(fieldOf(kind, field), records),
  );
  const hasChain = entry.kind === 'risks' || entry.kind === 'controls';
  if (!hasChain && outgoing.length + incoming.length === 0)
    return (
      <EmptyState icon="git-network-outline" title={t('connections.none')} text={t('connections.purpose')} />
    );

  return (
    <>
      {hasChain && <Chain start={entry} />}
      {outgoing.length > 0 && (
        <Group title={t('connections.outgoing')} holder={entry.kind} connections={outgoing} />
      )}
      {[...groupBy(incoming, ({ kind }) => kind)].map(([kind, connections]) => (
        <Group
          key={kind}
          title={t('connections.incoming', { kind: t(`${kind}.many`) })}
          holder={kind}
          connections={sortedBy(connections, ({ record }) => refOf(record))}
        />
      ))}
    </>
  );
}

export const connectionsTab: DetailTab = {
  name: 'connections',
  label: 'connections.tab',
  Content: Connections,
};
