import { BackupSection } from '@/components/backup/BackupSection';
import { LicenceSection } from '@/components/licence/LicenceSection';
import { LogoSection } from '@/components/reports/LogoSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { OrganisationSection } from '@/components/settings/OrganisationSection';

/** The cards of the Settings screen, from top to bottom. */
export const settingsSections = [
  OrganisationSection,
  LogoSection,
  AppearanceSection,
  LicenceSection,
  BackupSection,
];
