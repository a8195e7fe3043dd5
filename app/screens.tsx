import type { ReactElement } from 'react';

import { CriteriaScreen } from '@/components/criteria/CriteriaScreen';
import { DashboardScreen } from '@/components/dashboard/DashboardScreen';
import { ReadinessScreen } from '@/components/readiness/ReadinessScreen';
import { ScopeScreen } from '@/components/scope/ScopeScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import type { Register, RegisterKind } from '@/components/workbench/register';
import { Workbench } from '@/components/workbench/Workbench';
import { WorkflowScreen } from '@/components/workflow/WorkflowScreen';
import { Workshop } from '@/components/workshop/Workshop';
import type { RouteName } from '@/constants/routes';

import { frame } from './frame';
import { dashboardNotices } from './notices';
import { settingsSections } from './settings';

const registerScreens = Object.entries(frame.registers).map(
  ([kind, register]) =>
    [kind, <Workbench key={kind} register={register as Register<RegisterKind>} />] as const,
);

/** What each route shows. */
export const screens: Partial<Record<RouteName, ReactElement>> = {
  ...Object.fromEntries(registerScreens),
  dashboard: <DashboardScreen notices={dashboardNotices} />,
  workflow: <WorkflowScreen />,
  workshop: <Workshop />,
  readiness: <ReadinessScreen />,
  scope: <ScopeScreen />,
  criteria: <CriteriaScreen />,
  settings: <SettingsScreen sections={settingsSections} />,
};
