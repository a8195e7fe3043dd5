import { criteriaSubject, scopeSubject, soaSubject } from '@/domain/approvals/approval';
import { checkIdOf, checkStatuses } from '@/domain/frameworks/grundschutz/requirementCheck';
import { keepOutside } from '@/domain/readiness/outsideAnswer';
import { accept } from '@/domain/risks/signing';
import { edit } from '@/domain/writing/edit';

import type { Dice } from './Dice';

/** Changes every risk and every measure once, which leaves a history entry for each. */
export function quarterlyReview(dice: Dice) {
  dice.scenario.write(({ records, today }) => [
    ...records
      .all('risks')
      .map(({ id, assessedOn }) =>
        edit('risks', id, { existingControls: dice.prose(), assessedOn: assessedOn && today }),
      ),
    ...records.all('measures').map(({ id }) => edit('measures', id, { due: dice.day(-30, 330) })),
  ]);
}

/** Answers the requirements of the first assets' modules. */
export function requirementChecks(dice: Dice) {
  const { records } = dice.scenario;
  const pairs = records
    .all('assets')
    .flatMap(({ id: assetId, modules }) =>
      modules
        .flatMap(({ section }) => records.where('controls', 'section', section))
        .map(({ id: controlId }) => ({ assetId, controlId })),
    );
  dice.scenario.write(
    pairs.slice(0, dice.counts.requirementChecks ?? 0).map((pair) =>
      edit('requirementChecks', checkIdOf(pair), {
        ...pair,
        status: dice.oneOf(checkStatuses),
        note: dice.prose(),
      }),
    ),
  );
}

export function signatures({ scenario, counts }: Dice) {
  if (!counts.acceptances) return;
  const treated = scenario.records.where('risks', 'state', 'inTreatment').slice(0, counts.acceptances);
  scenario.as({ role: 'management' }).set('criteria', 'criteria', { acceptThreshold: 8 });
  scenario.write((context) =>
    treated.map((risk) => accept(risk, 'Further measures would cost more than they save.', context)),
  );
  for (const subject of [scopeSubject, criteriaSubject, soaSubject]) scenario.approve(subject);
  scenario.as({ role: 'officer' }).write([keepOutside('competenceShown', 'Personnel files')]);
}
