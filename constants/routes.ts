/**
 * The address and icon of every screen. A screen that lists a record kind goes by the kind's name.
 * `under` names the drawer entry that stays lit for a screen that has none of its own.
 */
export const routes = {
  dashboard: { path: '', icon: 'grid-outline' },
  workflow: { path: 'workflow', icon: 'trail-sign-outline' },
  myWork: { path: 'my-work', icon: 'calendar-clear-outline' },
  scope: { path: 'scope', icon: 'scan-outline' },
  assets: { path: 'assets/:id?', icon: 'layers-outline' },
  assetTemplates: { path: 'templates/:id?', icon: 'copy-outline', under: 'assets' },
  threats: { path: 'threats/:id?', icon: 'flash-outline' },
  vulnerabilities: { path: 'vulnerabilities/:id?', icon: 'lock-open-outline', under: 'threats' },
  risks: { path: 'risks/:id?', icon: 'warning-outline' },
  workshop: { path: 'workshop', icon: 'color-wand-outline', under: 'risks' },
  controls: { path: 'soa/:id?', icon: 'shield-checkmark-outline' },
  requirementChecks: { path: 'grundschutz/:id?', icon: 'checkbox-outline' },
  objectives: { path: 'objectives/:id?', icon: 'flag-outline' },
  measures: { path: 'measures/:id?', icon: 'construct-outline' },
  documents: { path: 'documents/:id?', icon: 'folder-open-outline' },
  incidents: { path: 'incidents/:id?', icon: 'pulse-outline' },
  audits: { path: 'audits/:id?', icon: 'clipboard-outline' },
  findings: { path: 'findings/:id?', icon: 'search-outline', under: 'audits' },
  reviews: { path: 'reviews/:id?', icon: 'people-outline' },
  readiness: { path: 'readiness', icon: 'ribbon-outline' },
  actions: { path: 'actions/:id?', icon: 'trending-up-outline' },
  settings: { path: 'settings', icon: 'settings-outline' },
  users: { path: 'people/:id?', icon: 'person-outline', under: 'settings' },
  criteria: { path: 'criteria', icon: 'options-outline', under: 'settings' },
} as const;

export type RouteName = keyof typeof routes;

/** The selected record as `id`, and the list's filters. */
export type RouteParams = Readonly<Record<string, string | undefined>>;

export type ParamList = Record<RouteName, RouteParams | undefined>;

export const isRouteName = (name: string): name is RouteName => Object.hasOwn(routes, name);
