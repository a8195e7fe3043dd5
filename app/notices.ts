import { LicenceNotice } from '@/components/licence/LicenceNotice';

/** The banners at the top of the dashboard. Each shows itself only when it has something to say. */
export const dashboardNotices = [LicenceNotice];
