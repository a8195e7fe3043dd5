import { useMemo } from 'react';
import { View } from 'react-native';

import { Differences } from '@/components/history/Differences';
import { Loading } from '@/components/history/Loading';
import { Card } from '@/components/ui/Card';
import { ShortList } from '@/components/ui/ShortList';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { type Approval, subjectOf } from '@/domain/approvals/approval';
import { type ChangedPart, changesSince } from '@/domain/approvals/changes';
import { useFetched } from '@/hooks/useFetched';
import { useIsms } from '@/hooks/useIsms';
import { approvedRecords } from '@/store/approvals';

export function ChangesSince({ approval }: { approval: Approval }) {
  const { t, label } = useWording();
  const { records } = useIsms();
  const { blobs } = useWorkspace();
  const { value: frozen, ...loading } = useFetched(() => approvedRecords(approval, blobs));
  const changes = useMemo(
    () => frozen && changesSince(subjectOf(approval), frozen, records),
    [approval, frozen, records],
  );

  function renderChange(change: ChangedPart) {
    const part = change.id !== approval.subjectId && records.findStored(change.id);
    return (
      <View className="gap-2 py-3">
        {part && (
          <View className="flex-row items-center gap-2">
            <Text variant="strong" numberOfLines={2} className="flex-1">
              {label(part.kind, part.record, records)}
            </Text>
            {change.event !== 'changed' && (
              <Tag
                tone={change.event === 'added' ? 'success' : 'danger'}
                label={t(`history.sides.${change.event}`)}
              />
            )}
          </View>
        )}
        {change.event === 'changed' && <Differences comparison={change.comparison} />}
      </View>
    );
  }

  return (
    <Card
      title={t('approvals.changedSince', { version: approval.version ?? '' })}
      className="!border-warning"
    >
      {changes ? (
        <View className="-my-3">
          <ShortList items={changes} first={4} keyOf={({ id }) => id} renderItem={renderChange} />
        </View>
      ) : (
        <Loading {...loading} />
      )}
    </Card>
  );
}
