import type { Document } from '@/domain/documents/document';
import type { MeasureKey } from '@/domain/starter/content/measures';

import { attachedPdf, smallPdf } from '../smallPdf';
import type { Person } from './people';
import type { When, Year } from './Year';

type Row = [
  written: When,
  folder: string,
  title: string,
  Document['kind'],
  owner: Person,
  shows: MeasureKey,
  text: string,
];

// prettier-ignore
const rows: Row[] = [
  [-305, 'Policies', 'Security policy', 'policy', 'director', 'policy',
    'Safe supply comes first. Every manager answers for the risks of their area, and everyone reports what seems wrong.'],
  [-304, 'Policies', 'How we assess risks', 'riskMethod', 'officer', 'roles',
    'Owners rate likelihood and impact from 1 to 5 once a year. A score above 6 is treated, or accepted by its owner.'],
  [-258, 'Policies', 'House rules for IT', 'topicPolicy', 'staff', 'usageRules',
    'Use your own account. Lock your screen. Connect nothing private to the control network.'],
  [-243, 'Procedures/Emergencies', 'Incident plan', 'procedure', 'officer', 'incidentPlan',
    'Call the control room at any hour. It alerts the security officer, who decides on reports to the authorities.'],
  [-213, 'Procedures/Operations', 'Remote maintenance', 'procedure', 'grid', 'remoteMaintenance',
    'The control room opens the line on request, watches the session and closes it afterwards.'],
  [-78, 'Procedures/Operations', 'Checklist for joiners and leavers', 'procedure', 'staff', 'leavers',
    'Personnel tells IT and the site manager two weeks ahead. Accounts and keys end on the last working day.'],
  [-237, 'Records/Staff', 'Training attendance', 'awareness', 'staff', 'training',
    'Six sessions were held at the head office and the depot. Those on leave are invited again.'],
  [-202, 'Records/Tests', 'Generator test under load', 'evidence', 'sites', 'power',
    'The generator took over after 14 seconds and carried the control room for four hours.'],
  [-137, 'Records/Staff', 'Review of access rights', 'evidence', 'it', 'reviewRights',
    'Managers checked 112 accounts of the billing system. Nine had rights that were no longer needed.'],
  [-82, 'Records/Tests', 'Restore test', 'evidence', 'it', 'restoreTest',
    'The billing system was restored from the offline copy in five hours. The totals matched.'],
];

const approvers: Partial<Record<Document['kind'], Person>> = {
  policy: 'director',
  riskMethod: 'director',
  topicPolicy: 'officer',
  procedure: 'officer',
};

export async function documents(year: Year) {
  for (const [when, folder, title, kind, owner, shows, text] of rows) {
    const id = year.id('documents', title);
    const pdf = await smallPdf(title, text);
    year.at(when, owner, (scenario) =>
      scenario.set('documents', id, {
        title,
        folder,
        kind,
        version: '1.0',
        classification: 'internal',
        ownerId: year.person(owner),
        // Emergency procedures are reviewed twice a year, and this year's second review was missed.
        reviewDate: year.day(when + (folder.endsWith('Emergencies') ? 183 : 365)),
        linkedIds: [year.id('measures', shows)],
        attachments: [attachedPdf(scenario, title, pdf)],
      }),
    );
    const approver = approvers[kind];
    if (approver) year.at(when + 1, approver, (scenario) => scenario.approve({ kind: 'documents', id }));
  }
}
