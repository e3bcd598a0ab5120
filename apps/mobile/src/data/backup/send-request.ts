import { apiErrorSchema, type ApiErrorCode } from '@setlight/schema';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import type * as z from 'zod';

import { BackupError, type FailureReason } from '@/lib/backup/backup-error';

const REQUEST_TIMEOUT_MS = 15_000;

const REASONS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, FailureReason>> = {
  invalid_code: 'invalidCode',
  invalid_snapshot: 'rejected',
  unauthorized: 'unauthorized',
  rate_limited: 'rateLimited',
};

export interface ApiRequest extends Pick<AxiosRequestConfig, 'method' | 'url'> {
  token?: string;
  headers?: Record<string, string>;
  /** The serialized body. */
  json?: string;
  successStatus: 200 | 204;
  /** An error that is returned as a response instead of being thrown. */
  expectedErrorCode?: ApiErrorCode;
}

/** A body that does not match `schema` did not come from the server: a captive portal answers any address. */
export function parseResponseBody<T>(response: AxiosResponse<string>, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(response.data));
  } catch (cause) {
    throw new BackupError('unreachable', { cause });
  }
}

async function sendWithDeadline(httpClient: AxiosInstance, request: ApiRequest): Promise<AxiosResponse<string>> {
  const { method, url, token, headers, json } = request;
  // iOS treats `timeout` as an idle timeout, so the deadline needs a signal too.
  const abortController = new AbortController();
  const deadlineTimer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  const deadlineMs = Date.now() + REQUEST_TIMEOUT_MS;
  try {
    return await httpClient.request({
      method,
      url,
      data: json,
      // The default transform would parse `json` to validate it.
      transformRequest: [],
      headers: { ...headers, 'Content-Type': json && 'application/json', Authorization: token && `Bearer ${token}` },
      responseType: 'text',
      timeout: REQUEST_TIMEOUT_MS,
      signal: abortController.signal,
      validateStatus: () => true,
    });
  } catch (cause) {
    // Android reports a timeout as a network error, so the elapsed time decides.
    const isTimeout = abortController.signal.aborted || Date.now() >= deadlineMs;
    throw new BackupError(isTimeout ? 'timeout' : 'unreachable', { cause });
  } finally {
    clearTimeout(deadlineTimer);
  }
}

/** Resolves with a success or the expected error, or throws a `BackupError`. */
export async function sendRequest(httpClient: AxiosInstance, request: ApiRequest): Promise<AxiosResponse<string>> {
  const response = await sendWithDeadline(httpClient, request);
  if (response.status === request.successStatus) return response;

  // The server's proxy may answer these itself. Every other error counts only in the server's own format.
  if (response.status === 413) throw new BackupError('tooLarge');
  if (response.status >= 500) throw new BackupError('serverError');

  const apiError = parseResponseBody(response, apiErrorSchema);
  if (apiError.code === request.expectedErrorCode) return response;
  const retryAfterSec = Number(response.headers['retry-after']) || undefined;
  throw new BackupError(REASONS_BY_ERROR_CODE[apiError.code] ?? 'serverError', { cause: apiError, retryAfterSec });
}
