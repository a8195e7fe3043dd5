import type { EditValues } from '@/domain/writing/edit';

import type { Person } from './people';
import type { When, Year } from './Year';

interface Course {
  who: Person;
  raised: When;
  due: When;
  done?: When;
  verified?: When;
}

/** An action from being raised to where it stands today. It goes by its text. */
export function action(
  year: Year,
  text: string,
  { who, raised, due, done, verified }: Course,
  { note, ...values }: EditValues<'actions'>,
) {
  year.set(raised, 'officer', 'actions', text, {
    ...values,
    text,
    responsibleId: year.person(who),
    due: year.day(due),
  });
  if (done) year.set(done, who, 'actions', text, { status: 'done', verifyOn: year.day(done + 45) });
  if (verified) year.set(verified, 'auditor', 'actions', text, { status: 'verified', effective: true, note });
}
