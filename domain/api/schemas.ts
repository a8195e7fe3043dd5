import * as yup from 'yup';

import { isInstant } from '@/domain/calendar';
import { isId } from '@/domain/records/fields';

// A message that is a code from `errors.ts` is also the server's answer. Any other becomes `badRequest`.

const absentOr = (name: string, isValid: (value: string) => boolean) =>
  yup.string().test(name, `\${path} is not ${name}`, (value) => value === undefined || isValid(value));

export const id = () => absentOr('an id', isId);

export const instant = () => absentOr('an instant', isInstant);

export const passwordLength = { min: 12, max: 256 };

/** How long a password holds that the officer or the operator has set. */
export const firstPasswordDays = 7;

export const currentPassword = () => yup.string().defined().max(passwordLength.max, 'passwordTooLong');

/** The server also refuses common ones. */
export const newPassword = () => currentPassword().min(passwordLength.min, 'passwordTooShort');

/** Unique on the whole server, whatever its case. A mail address fits. */
export const username = () =>
  yup
    .string()
    .defined()
    .matches(/^[\p{L}\p{N}][\p{L}\p{N}._@+-]{1,99}$/u, 'invalidUsername');
