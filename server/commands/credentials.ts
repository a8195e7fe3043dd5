import { text } from 'node:stream/consumers';

import askHidden from '@inquirer/password';

import { newPassword, username as usernameSchema } from '@/domain/api/schemas';

import type { Credentials } from '../accounts/accounts';
import { hashNewPassword } from '../auth/passwords';
import type { Context } from '../context';

/** Never from an argument, which other users of the machine could see. */
async function readPassword(username: string): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, '');
  const password = await askHidden({ message: `Password for ${username}` });
  if (password !== (await askHidden({ message: 'Once more' }))) throw new Error('The passwords differ.');
  return password;
}

export async function readCredentials(
  context: Context,
  username: string,
  isOwn = false,
): Promise<Credentials> {
  usernameSchema().validateSync(username);
  const password = newPassword().validateSync(await readPassword(username));
  return { passwordHash: await hashNewPassword(context, password, username), mustChangePassword: !isOwn };
}
