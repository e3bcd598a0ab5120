import { snapshotMetaSchema, tokenResponseSchema, type SnapshotMeta } from '@setlight/schema';
import type { AxiosInstance, AxiosResponse } from 'axios';

import { BackupError } from '@/lib/backup/backup-error';

import { parseResponseBody, sendRequest, type ApiRequest } from './send-request';

// A compressing proxy may add a prefix or a suffix to the revision in an ETag.
const REVISION_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

const SNAPSHOT_REQUEST = { method: 'GET', successStatus: 200, expectedErrorCode: 'snapshot_not_found' } as const;

/** Every function rejects with a `BackupError`. */
export interface BackupApi {
  requestCode: (email: string) => Promise<void>;
  /** Resolves with the bearer token. */
  verifyCode: (email: string, code: string) => Promise<string>;
  revokeToken: (token: string) => Promise<void>;
  deleteAccount: (token: string) => Promise<void>;
  /** Resolves with null if the account has no Snapshot. */
  fetchSnapshotMeta: (token: string) => Promise<SnapshotMeta | null>;
  /** Resolves with null if the account has no Snapshot. */
  fetchSnapshot: (token: string) => Promise<{ json: string; revision: string } | null>;
  /** Resolves with null if the server's revision is not `baseRevision`. A null `baseRevision` expects no Snapshot. */
  putSnapshot: (token: string, snapshotJson: string, baseRevision: string | null) => Promise<SnapshotMeta | null>;
}

function parseRevision(response: AxiosResponse<string>): string {
  const revision = REVISION_PATTERN.exec(String(response.headers.etag))?.[0];
  if (!revision) throw new BackupError('unreachable');
  return revision;
}

export function createBackupApi(httpClient: AxiosInstance): BackupApi {
  const send = (request: ApiRequest): Promise<AxiosResponse<string>> => sendRequest(httpClient, request);

  return {
    requestCode: async (email) => {
      await send({ method: 'POST', url: '/auth/request-code', json: JSON.stringify({ email }), successStatus: 204 });
    },
    verifyCode: async (email, code) => {
      const json = JSON.stringify({ email, code });
      const response = await send({ method: 'POST', url: '/auth/verify', json, successStatus: 200 });
      return parseResponseBody(response, tokenResponseSchema).token;
    },
    revokeToken: async (token) => {
      await send({ method: 'POST', url: '/auth/sign-out', token, json: '{}', successStatus: 204 });
    },
    deleteAccount: async (token) => {
      await send({ method: 'DELETE', url: '/account', token, successStatus: 204 });
    },
    fetchSnapshotMeta: async (token) => {
      const response = await send({ ...SNAPSHOT_REQUEST, url: '/snapshot/meta', token });
      return response.status === 404 ? null : parseResponseBody(response, snapshotMetaSchema);
    },
    fetchSnapshot: async (token) => {
      const response = await send({ ...SNAPSHOT_REQUEST, url: '/snapshot', token });
      return response.status === 404 ? null : { json: response.data, revision: parseRevision(response) };
    },
    putSnapshot: async (token, snapshotJson, baseRevision) => {
      const response = await send({
        method: 'PUT',
        url: '/snapshot',
        token,
        headers: baseRevision === null ? { 'If-None-Match': '*' } : { 'If-Match': `"${baseRevision}"` },
        json: snapshotJson,
        successStatus: 200,
        expectedErrorCode: 'revision_mismatch',
      });
      return response.status === 412 ? null : parseResponseBody(response, snapshotMetaSchema);
    },
  };
}
