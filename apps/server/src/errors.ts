import type { ApiErrorCode } from '@setlight/schema';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_snapshot: 400,
  unauthorized: 401,
  route_not_found: 404,
  snapshot_not_found: 404,
  revision_mismatch: 412,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
};

interface ApiErrorOptions extends ErrorOptions {
  headers?: Record<string, string>;
}

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly headers: Record<string, string>;

  constructor(code: ApiErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.headers = options.headers ?? {};
  }
}

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 400) return new ApiError('invalid_request', error.message);
  if (error.statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (error.statusCode === 415) return new ApiError('unsupported_media_type', error.message);
  return new ApiError('internal_error', 'Internal server error');
}

export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, headers } = convertToApiError(error);
  const statusCode = STATUS_CODES[code];
  if (statusCode >= 500) request.log.error({ err: error }, message);
  reply.code(statusCode).headers(headers).send({ code, message });
}

/**
 * Reduces an error to its root cause's message and stack. Drizzle's wrapper quotes the query's parameters,
 * and pg's other properties quote rows, so neither may be logged.
 */
export function serializeError(error: Error): { type: string; message: string; stack: string } {
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  if (cause instanceof Error) return serializeError(cause);
  return { type: error.name, message: error.message, stack: error.stack ?? '' };
}
