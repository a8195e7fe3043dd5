import { soaSubject } from '@/domain/approvals/approval';
import { approvalStanding, standingInSteps } from '@/domain/approvals/standing';
import { annexARefOf, missingAnnexARefs } from '@/domain/controls/annexA';
import { type Control, lacksInclusionReason, lacksMeasure } from '@/domain/controls/control';
import { evidenceFor } from '@/domain/documents/evidence';
import { among, rule, stateFor } from '@/domain/readiness/rule';
import type { Isms, Records } from '@/domain/records/Records';
import { isEmpty } from '@/domain/records/values';
import { isClosed } from '@/domain/risks/state';

const measuresOf = ({ id }: Control, records: Records) => records.where('measures', 'controlIds', id);

const treatsLiveRisk = (control: Control, { records }: Isms) =>
  measuresOf(control, records).some(({ id }) => !records.where('risks', 'measureIds', id).every(isClosed));

export const lacksExclusionReason = ({ applicable, justification }: Control): boolean =>
  applicable === false && isEmpty(justification);

export const isDecided = ({ applicable }: Control): boolean => applicable !== null;

const included = among('controls', ({ applicable }) => applicable === true);
const implemented = among(
  'controls',
  (each) => each.applicable === true && each.implStatus === 'implemented',
);
const heldOfAnnexADecided = among('controls', (each) => annexARefOf(each) !== undefined).every(isDecided);

export const controlRules = {
  annexADecided: rule('controls', (isms) => {
    const { failing } = heldOfAnnexADecided.judge(isms);
    const missing = missingAnnexARefs(isms.records);
    const hasControls = isms.records.all('controls').length > 0;
    return { state: stateFor(hasControls, failing.length + missing.length === 0), failing, missing };
  }),
  exclusionsJustified: among('controls', isDecided).none(lacksExclusionReason),
  inclusionsJustified: included.none(lacksInclusionReason),
  exclusionsUnused: among('controls', isDecided).none(
    (control, isms) => !control.applicable && treatsLiveRisk(control, isms),
  ),
  controlsHaveMeasures: included.none((control, { records }) => lacksMeasure(control, records)),
  implementationShown: implemented.every(
    (control, { records }) =>
      measuresOf(control, records).some(({ status }) => status === 'done') ||
      evidenceFor(control.id, records).length > 0,
  ),
  soaReleased: {
    ...rule('controls', ({ records }) => ({
      state: stateFor(
        records.all('controls').length > 0,
        approvalStanding(soaSubject, records) === 'approved',
      ),
      failing: [],
    })),
    prepare: ({ records }: Isms) => standingInSteps(soaSubject, records),
  },
};
