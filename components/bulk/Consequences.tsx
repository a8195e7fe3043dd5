import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { ShortList } from '@/components/ui/ShortList';
import { RecordSummary } from '@/components/workbench/RecordLine';
import { useWording } from '@/context/appearance';
import type { BulkPreview } from '@/domain/bulk/preview';
import type { Entry } from '@/domain/records/types';
import { problemInWords } from '@/domain/wording/errors';
import { useIsms } from '@/hooks/useIsms';

interface Props {
  warning: Exclude<keyof BulkPreview, 'edits'>;
  lines: readonly { entry: Entry; note?: string }[];
}

function Affected({ warning, lines }: Props) {
  const { t } = useWording();
  if (lines.length === 0) return null;
  return (
    <View>
      <Notice tone="warning" text={t(`bulk.${warning}`, { count: lines.length })} />
      <ShortList
        items={lines}
        first={4}
        keyOf={({ entry }) => entry.record.id}
        renderItem={(line) => (
          <View className="flex-row px-1">
            <RecordSummary {...line} />
          </View>
        )}
      />
    </View>
  );
}

export function Consequences({ refused, unaccepted, unlinked }: BulkPreview) {
  const wording = useWording();
  const { records } = useIsms();
  const lineFor = (id: string, note?: string) => {
    const entry = records.find(id);
    return entry ? [{ entry, note }] : [];
  };
  return (
    <>
      <Affected warning="unaccepted" lines={unaccepted.flatMap(({ record }) => lineFor(record.id))} />
      <Affected
        warning="refused"
        lines={refused.flatMap((problem) => lineFor(problem.id, problemInWords(problem, wording)))}
      />
      <Affected
        warning="unlinked"
        lines={unlinked.map((entry) => ({ entry, note: wording.t(`${entry.kind}.one`) }))}
      />
    </>
  );
}
