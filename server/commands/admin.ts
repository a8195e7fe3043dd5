import { parseArgs } from 'node:util';

import type { AccountChangeRequest } from '@/domain/api/accounts';
import { firstPasswordDays } from '@/domain/api/schemas';
import { roles } from '@/domain/permissions/actor';
import { edit } from '@/domain/writing/edit';

import { addAccount, changeAccount, resetAccount } from '../accounts/accounts';
import { foundOrganisation, operator } from '../accounts/organisations';
import { canonicalName } from '../auth/passwords';
import type { Context } from '../context';
import { withDatabase } from '../settings';
import type { Account } from '../storage/model';
import { type Locked, writeIn } from '../transactions';
import { readCredentials } from './credentials';
import { fail } from './fail';

const usage = `Usage:
  npm run admin -- create-organisation --name NAME --officer USERNAME [--display-name NAME]
  npm run admin -- add-user --organisation ID --username USERNAME --role ROLE [--display-name NAME]
  npm run admin -- reset-password --username USERNAME [--remove-second-factor]
  npm run admin -- deactivate --username USERNAME
  npm run admin -- reactivate --username USERNAME

Roles: ${roles.join(', ')}.
A password is read from standard input or a prompt, and has to be changed at the first sign-in, within ${firstPasswordDays} days.
Add --own-password where the account's holder types it.`;

const text = { type: 'string' } as const;
const flag = { type: 'boolean' } as const;

const readArguments = () =>
  parseArgs({
    allowPositionals: true,
    options: {
      name: text,
      officer: text,
      organisation: text,
      username: text,
      role: text,
      'display-name': text,
      'own-password': flag,
      'remove-second-factor': flag,
    },
  });

const canSignIn = ({ username, active, mustChangePassword }: Account) =>
  active
    ? `${username} can sign in${mustChangePassword ? ', and then has to choose a new password' : ''}.`
    : `${username} is deactivated.`;

async function withAccount(
  context: Context,
  username: string,
  work: (locked: Locked, account: Account) => Promise<Account>,
) {
  const account = await context.store.run(({ accounts }) => accounts.get(canonicalName(username)));
  if (!account) throw new Error(`There is no account named ${username}.`);
  return canSignIn(
    await writeIn(operator(context), account.organisationId, (locked) => work(locked, account)),
  );
}

function chooseCommand(): (context: Context) => Promise<string> {
  const { positionals, values } = readArguments();
  const [command] = positionals;
  const {
    name,
    officer,
    organisation,
    username,
    'display-name': displayName,
    'own-password': isOwn,
  } = values;
  const role = roles.find((each) => each === values.role);

  if (command === 'create-organisation' && name?.trim() && officer) {
    return async (context) => {
      const credentials = await readCredentials(context, officer, isOwn);
      return foundOrganisation(context, async (locked) => {
        const account = await addAccount(locked, {
          ...credentials,
          username: officer,
          role: 'officer',
          displayName,
        });
        const edits = [edit('organisation', 'organisation', { name })];
        await locked.ledgers.open(locked, (ledger) => ledger.write(edits, account.userId));
        return `${canSignIn(account)} The organisation's id is:\n${account.organisationId}`;
      });
    };
  }
  if (command === 'add-user' && organisation && username && role) {
    return async (context) => {
      const wanted = { ...(await readCredentials(context, username, isOwn)), username, role, displayName };
      return canSignIn(
        await writeIn(operator(context), organisation, (locked) => addAccount(locked, wanted)),
      );
    };
  }
  if (command === 'reset-password' && username) {
    return async (context) => {
      const credentials = await readCredentials(context, username, isOwn);
      return withAccount(context, username, (locked, account) =>
        resetAccount(locked, account, credentials, values['remove-second-factor']),
      );
    };
  }
  if ((command === 'deactivate' || command === 'reactivate') && username) {
    const change: AccountChangeRequest = { active: command === 'reactivate' };
    return (context) =>
      withAccount(context, username, (locked, account) => changeAccount(locked, account, change));
  }
  throw new Error(usage);
}

const run = async () => withDatabase(chooseCommand());

run().then(console.log, fail);
