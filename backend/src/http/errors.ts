import { conflict, Refusal } from '@chapter/domain/api/refusal';
import type { FastifyBaseLogger, FastifyReply } from 'fastify';
import { isUniqueViolation } from '../db/open';
import { TooManyRequests } from './limits';

/** Gives any failure the shape of a refusal, and logs those that are our fault. */
export function asRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  if (isUniqueViolation(error))
    return conflict('conflict', 'Someone changed this at the same moment. Try again');

  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return new Refusal(413, 'too_large', 'That is too large to send');
  if (status < 500 && error instanceof Error) return new Refusal(400, 'invalid', error.message);

  // Only the stack: a database error's other fields can quote a PNM's details.
  log.error(error instanceof Error ? error.stack : 'Unknown failure');
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again');
}

export function refuse(reply: FastifyReply, error: unknown): FastifyReply {
  const refusal = asRefusal(error, reply.log);
  if (refusal instanceof TooManyRequests) reply.header('retry-after', refusal.retryAfterSeconds);
  return reply.status(refusal.status).type('application/json').send(refusal.toJSON());
}
