import { BackupReminder } from '@/components/backup/BackupReminder';
import { DamageNotice } from '@/components/backup/DamageNotice';
import { LicenceNotice } from '@/components/licence/LicenceNotice';
import { MoveOffer } from '@/components/sync/MoveOffer';

/** The banners at the top of the dashboard. Each shows itself only when it has something to say. */
export const dashboardNotices = [DamageNotice, MoveOffer, LicenceNotice, BackupReminder];
