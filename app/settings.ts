import { BackupSection } from '@/components/backup/BackupSection';
import { LicenceSection } from '@/components/licence/LicenceSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { OrganisationSection } from '@/components/settings/OrganisationSection';

/** The cards of the Settings screen, from top to bottom. */
export const settingsSections = [OrganisationSection, AppearanceSection, LicenceSection, BackupSection];
