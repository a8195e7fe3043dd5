import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../ApiError';
import { note } from './callLog';

function explained(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError('tooLarge');
  return statusCode < 500 ? new ApiError('badRequest', { detail: error.message }) : new ApiError('internal');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, reply: body } = explained(error);
  if (body.error === 'internal') {
    // A message can quote a record, so the log gets only what failed and where.
    const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
    request.log.error({ error: error.name, code: error.code, frames }, 'failed');
  }
  note(request, { refused: [body.error] });
  if (body.retryAfter) reply.header('retry-after', body.retryAfter);
  return reply.code(statusCode).send(body);
}
