import { AccountSection } from '@/components/account/AccountSection';
import { AccountsSection } from '@/components/account/AccountsSection';
import { BackupSection } from '@/components/backup/BackupSection';
import { LicenceSection } from '@/components/licence/LicenceSection';
import { LogoSection } from '@/components/reports/LogoSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { OrganisationSection } from '@/components/settings/OrganisationSection';
import { ModeSection } from '@/components/sync/ModeSection';

/** The cards of the Settings screen, from top to bottom. */
export const settingsSections = [
  AccountSection,
  OrganisationSection,
  LogoSection,
  ModeSection,
  AccountsSection,
  AppearanceSection,
  LicenceSection,
  BackupSection,
];
