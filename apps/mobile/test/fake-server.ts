import { randomInt, randomUUID } from 'node:crypto';

import {
  MAX_SNAPSHOT_BYTES,
  SCHEMA_VERSION,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  snapshotHeaderSchema,
  snapshotSchema,
  type ApiErrorCode,
  type Snapshot,
  type SnapshotMeta,
} from '@setlight/schema';

const MAX_CODE_ATTEMPT_COUNT = 5;

export interface FakeRequest {
  /** For example `PUT /snapshot`. */
  route: string;
  headers: Record<string, string>;
  body?: string;
}

export interface FakeResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

export function buildErrorResponse(status: number, code: ApiErrorCode): FakeResponse {
  return { status, body: JSON.stringify({ code, message: code }) };
}

/** The backup API in memory, without its rate limits. */
export function createFakeServer() {
  const codes = new Map<string, { code: string; expiresAtMs: number; attemptCount: number }>();
  const emailsByToken = new Map<string, string>();
  const snapshots = new Map<string, { json: string; meta: SnapshotMeta }>();

  function requestCode({ email }): FakeResponse {
    const expiresAtMs = Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000;
    codes.set(email, { code: String(randomInt(100_000, 1_000_000)), expiresAtMs, attemptCount: 0 });
    return { status: 204 };
  }

  function verifyCode({ email, code }): FakeResponse {
    const entry = codes.get(email);
    const isUsable = entry && entry.attemptCount++ < MAX_CODE_ATTEMPT_COUNT && Date.now() < entry.expiresAtMs;
    if (!isUsable || entry.code !== code) return buildErrorResponse(400, 'invalid_code');

    const token = randomUUID();
    codes.delete(email);
    emailsByToken.set(token, email);
    return { status: 200, body: JSON.stringify({ token }) };
  }

  function storeSnapshot(email: string, snapshot: object) {
    const meta = { ...snapshotHeaderSchema.parse(snapshot), revision: randomUUID() };
    snapshots.set(email, { json: JSON.stringify(snapshot), meta });
    return meta;
  }

  function putSnapshot(email: string, { headers, body }: FakeRequest): FakeResponse {
    if (Buffer.byteLength(body) > MAX_SNAPSHOT_BYTES) return buildErrorResponse(413, 'payload_too_large');
    const snapshot = JSON.parse(body);
    const schema = snapshot.schemaVersion > SCHEMA_VERSION ? snapshotHeaderSchema : snapshotSchema;
    if (!schema.safeParse(snapshot).success) return buildErrorResponse(400, 'invalid_snapshot');

    const revision = snapshots.get(email)?.meta.revision;
    const isStale = 'If-Match' in headers && headers['If-Match'] !== `"${revision}"`;
    const isUnexpected = headers['If-None-Match'] === '*' && revision !== undefined;
    if (isStale || isUnexpected) return buildErrorResponse(412, 'revision_mismatch');
    return { status: 200, body: JSON.stringify(storeSnapshot(email, snapshot)) };
  }

  function getSnapshot(email: string, { route }: FakeRequest): FakeResponse {
    const stored = snapshots.get(email);
    if (!stored) return buildErrorResponse(404, 'snapshot_not_found');
    if (route === 'GET /snapshot/meta') return { status: 200, body: JSON.stringify(stored.meta) };
    return { status: 200, headers: { etag: `"${stored.meta.revision}"` }, body: stored.json };
  }

  function revokeTokens(email: string) {
    for (const [token, tokenEmail] of emailsByToken) {
      if (tokenEmail === email) emailsByToken.delete(token);
    }
  }

  function handleRequest(request: FakeRequest): FakeResponse {
    if (request.route === 'POST /auth/request-code') return requestCode(JSON.parse(request.body));
    if (request.route === 'POST /auth/verify') return verifyCode(JSON.parse(request.body));

    const token = request.headers.Authorization?.replace('Bearer ', '');
    const email = emailsByToken.get(token);
    if (!email) return buildErrorResponse(401, 'unauthorized');

    switch (request.route) {
      case 'PUT /snapshot':
        return putSnapshot(email, request);
      case 'GET /snapshot':
      case 'GET /snapshot/meta':
        return getSnapshot(email, request);
      case 'POST /auth/sign-out':
        emailsByToken.delete(token);
        return { status: 204 };
      case 'DELETE /account':
        revokeTokens(email);
        snapshots.delete(email);
        return { status: 204 };
      default:
        return buildErrorResponse(404, 'route_not_found');
    }
  }

  return {
    snapshots,
    handleRequest,
    storeSnapshot,
    revokeTokens,
    readMailedCode: (email: string) => codes.get(email).code,
    readSnapshot: (email: string): Snapshot | null => JSON.parse(snapshots.get(email)?.json ?? 'null'),
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
