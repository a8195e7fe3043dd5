import { type Schema, ValidationError } from 'yup';

import { isErrorCode } from '@/domain/api/errors';
import { isId } from '@/domain/records/fields';

import type { Visit } from './access';
import { ApiError } from './ApiError';

/** A reply that is put together from stored JSON without parsing it. */
export class Serialised<Reply> {
  declare readonly reply?: Reply;

  constructor(
    readonly json: string,
    readonly status = 200,
    /** The codes with which parts of the request were refused, for the log. */
    readonly refused: readonly string[] = [],
  ) {}
}

/** A route's work, apart from HTTP. */
export interface Endpoint<Params = Record<string, string>, Reply = unknown> {
  /** Throws unless the visitor may call it. Known before the body is read. */
  admit(visit: Visit): unknown;
  answer(visit: Visit, input: unknown, params: Params): Promise<{ status: number; reply: Reply }>;
  mostBytes: number;
}

interface Options<Input> {
  input?: Pick<Schema<Input>, 'validateSync'>;
  mostBytes?: number;
}

/** No request nests deeper, and code that walks one that did would run out of stack. */
const mostLevels = 16;

function nestsDeeper(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return false;
  const members: unknown[] = Array.isArray(value) ? value : Object.values(value);
  for (const member of members) if (levels === 0 || nestsDeeper(member, levels - 1)) return true;
  return false;
}

function read<Input>(schema: Options<Input>['input'], input: unknown): Input {
  if (nestsDeeper(input, mostLevels)) throw new ApiError('badRequest', { detail: 'It nests too deeply.' });
  try {
    return schema?.validateSync(input ?? {}, { strict: true }) as Input;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    if (isErrorCode(error.message)) throw new ApiError(error.message);
    throw new ApiError('badRequest', { detail: `${error.path || 'The body'} is missing or not valid.` });
  }
}

export const endpoint = <Who, Input, Params extends object, Reply>(
  admit: (visit: Visit) => Who,
  work: (who: Who, input: Input, params: Params) => Promise<Reply>,
  { input: schema, mostBytes = 20_000 }: Options<Input> = {},
): Endpoint<Params, Reply> => ({
  admit,
  mostBytes,
  async answer(visit, input, params) {
    const who = admit(visit);
    if (!Object.values(params).every(isId)) throw new ApiError('notFound');
    const reply = await work(who, read(schema, input), params);
    if (reply === undefined) return { status: 204, reply };
    return { status: reply instanceof Serialised ? reply.status : 200, reply };
  },
});
