import type { Context } from '../context';
import { type Agent, lock, type Locked } from '../transactions';

export const operator = (context: Context): Agent => ({ ...context, by: null, address: '' });

/** The organisation comes to exist only together with what `fill` puts into it. */
export const foundOrganisation = <Result>(context: Context, fill: (locked: Locked) => Promise<Result>) =>
  context.store.transaction(async (tables) => {
    const id = context.newId();
    await tables.addOrganisation({
      id,
      trialStart: null,
      licence: null,
      requireSecondFactor: false,
      move: null,
    });
    return fill(await lock(operator(context), tables, id));
  });
