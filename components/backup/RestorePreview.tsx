import { View } from 'react-native';

import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { compareCounts, filesIn } from '@/domain/backup/contents';
import { present } from '@/domain/collections';
import { organisationName } from '@/domain/organisation/organisation';
import type { Records } from '@/domain/records/Records';
import type { BackupContents } from '@/lib/backup/readBackup';

import { BackupGaps } from './BackupGaps';

function Line({ cells, isHead }: { cells: string[]; isHead?: boolean }) {
  return (
    <View role="row" className="flex-row gap-1 border-b border-line py-1.5">
      {cells.map((cell, index) => (
        <Text
          key={index}
          role={isHead ? 'columnheader' : 'cell'}
          variant={isHead ? 'caption' : 'body'}
          className={index === 0 ? 'flex-1' : 'min-w-16 text-right'}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

export function RestorePreview({ backup, current }: { backup: BackupContents; current?: Records }) {
  const { t, number, instant } = useWording();
  const cells = (label: string, before: number | undefined, after: number) =>
    present([label, before !== undefined && number(before), number(after)]);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile name="archive-outline" />
        <View className="flex-1">
          <Text variant="strong">{organisationName(backup.records)}</Text>
          <Text variant="caption">{t('backup.madeOn', { time: instant(backup.origin.exportedAt) })}</Text>
        </View>
      </View>
      {current && (
        <Notice tone="danger" text={t('backup.replaceWarning', { name: organisationName(current) })} />
      )}
      <BackupGaps gaps={backup.gaps} />
      <View role="table" tabIndex={0} aria-label={t('backup.contents')}>
        <Line isHead cells={present([t('backup.contents'), current && t('backup.now'), t('backup.title')])} />
        {compareCounts(current, backup.records).map((counts) => (
          <Line key={counts.kind} cells={cells(t(`${counts.kind}.many`), counts.current, counts.restored)} />
        ))}
        <Line
          cells={cells(t('backup.files'), current && filesIn(current).length, filesIn(backup.records).length)}
        />
      </View>
    </>
  );
}
