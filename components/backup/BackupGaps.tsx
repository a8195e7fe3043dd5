import { Notice } from '@/components/ui/Notice';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import type { Gaps } from '@/domain/backup/contents';
import { unique } from '@/domain/collections';

export function BackupGaps({ gaps: { missingFiles, unreadable, serverOutOfReach } }: { gaps: Gaps }) {
  const { t } = useWording();
  return (
    <>
      {serverOutOfReach && <Notice tone="warning" text={t('backup.serverOutOfReach')} />}
      {unreadable > 0 && <Notice tone="warning" text={t('backup.unreadable', { count: unreadable })} />}
      {missingFiles.length > 0 && (
        <>
          <Notice tone="warning" text={t('backup.missing', { count: missingFiles.length })} />
          <ShortList
            items={unique(missingFiles)}
            keyOf={String}
            renderItem={(name) => <Text className="px-1 py-2">{name}</Text>}
          />
        </>
      )}
    </>
  );
}
