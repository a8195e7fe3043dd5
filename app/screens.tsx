import type { ReactElement } from 'react';

import { CriteriaScreen } from '@/components/criteria/CriteriaScreen';
import { DashboardScreen } from '@/components/dashboard/DashboardScreen';
import { CheckScreen } from '@/components/frameworks/grundschutz/CheckScreen';
import { MyWorkScreen } from '@/components/myWork/MyWorkScreen';
import { ReadinessScreen } from '@/components/readiness/ReadinessScreen';
import { ScopeScreen } from '@/components/scope/ScopeScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import type { Register, RegisterKind } from '@/components/workbench/register';
import { Workbench } from '@/components/workbench/Workbench';
import { WorkflowScreen } from '@/components/workflow/WorkflowScreen';
import { Workshop } from '@/components/workshop/Workshop';
import type { RouteName } from '@/constants/routes';
import { mapValues } from '@/domain/collections';

import { frame } from './frame';
import { dashboardNotices } from './notices';
import { settingsSections } from './settings';

const registerScreens = mapValues(frame.registers, (register, kind) => (
  <Workbench key={kind} register={register as Register<RegisterKind>} />
));

/** What each route shows. */
export const screens: Record<RouteName, ReactElement> = {
  ...registerScreens,
  dashboard: <DashboardScreen notices={dashboardNotices} />,
  workflow: <WorkflowScreen />,
  myWork: <MyWorkScreen />,
  workshop: <Workshop />,
  requirementChecks: <CheckScreen />,
  readiness: <ReadinessScreen />,
  scope: <ScopeScreen />,
  criteria: <CriteriaScreen />,
  settings: <SettingsScreen sections={settingsSections} />,
};
