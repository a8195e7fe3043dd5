import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import { present } from '@/domain/collections';
import type { Wording } from '@/domain/wording/wording';
import { isOutOfReach } from '@/lib/backend/Backend';
import type { SyncStatus } from '@/store/sync/status';

function lookOf({ conflict, refused, error, pending, transfer }: SyncStatus): [Tone, IconName] {
  if (conflict.length > 0) return ['warning', 'git-compare-outline'];
  if (refused.length > 0) return ['danger', 'alert-circle-outline'];
  if (error)
    return isOutOfReach(error) ? ['info', 'cloud-offline-outline'] : ['danger', 'alert-circle-outline'];
  return pending > 0 || transfer ? ['info', 'sync-outline'] : ['success', 'cloud-done-outline'];
}

function activityOf({ error, pending, transfer }: SyncStatus, { t }: Wording) {
  if (transfer) return t(`sync.${transfer.direction}`, { percent: Math.round(transfer.share * 100) });
  if (error) return t(isOutOfReach(error) ? 'sync.offline' : 'sync.failed');
  return pending > 0 && t('sync.syncing');
}

/** How sync stands, in one line such as "Offline · 2 pending". */
export function summaryOf(status: SyncStatus, wording: Wording) {
  const { t } = wording;
  const [tone, icon] = lookOf(status);
  const counted = (name: 'pending' | 'conflict' | 'refused', count: number) =>
    count > 0 && t(`sync.${name}`, { count });
  const parts = present([
    activityOf(status, wording),
    counted('pending', status.pending),
    counted('conflict', status.conflict.length),
    counted('refused', status.refused.length),
  ]);
  return { tone, icon, text: parts.join(' · ') || t('sync.allSynced') };
}
