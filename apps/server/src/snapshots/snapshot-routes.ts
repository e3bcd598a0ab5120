import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { MAX_SNAPSHOT_BYTES, type SnapshotMeta } from '@setlight/schema';
import type { FastifyPluginAsync } from 'fastify';

import { requireSession } from '../auth/require-session';
import type { Database } from '../database/database';
import { ApiError } from '../errors';
import { parsePrecondition } from './precondition';
import { findSnapshot, findSnapshotMeta, saveSnapshot } from './snapshot-repository';
import { validateSnapshot } from './validate-snapshot';

// Each chunk costs a round trip to the thread pool, and the default is 16 KB.
const ZLIB_OPTIONS = { level: zlib.constants.Z_BEST_SPEED, chunkSize: 1024 * 1024 };

// @fastify/compress sends the stored gzip bytes as they are, or inflates them for a client without gzip.
const DOWNLOAD_COMPRESSION = { inflateIfDeflated: true, threshold: 0, zlibOptions: ZLIB_OPTIONS };

const gzip = promisify(zlib.gzip);

function createNotFoundError(): ApiError {
  return new ApiError('snapshot_not_found', 'The account has no Snapshot');
}

export const snapshotRoutes: FastifyPluginAsync<{ database: Database }> = async (app, { database }) => {
  requireSession(app, database);

  // The body stays a Buffer, so that a download returns the uploaded bytes.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.put<{ Body?: Buffer }>('/snapshot', { bodyLimit: MAX_SNAPSHOT_BYTES }, async (request): Promise<SnapshotMeta> => {
    const { body = Buffer.alloc(0), headers, session } = request;
    const precondition = parsePrecondition(headers);
    const meta = { ...validateSnapshot(body), revision: randomUUID() };
    const gzippedJson = await gzip(body, ZLIB_OPTIONS);

    const isSaved = await saveSnapshot(database, { ...meta, userId: session.userId, gzippedJson }, precondition);
    if (!isSaved) throw new ApiError('revision_mismatch', 'The stored revision does not match the precondition');
    return meta;
  });

  app.get('/snapshot', { compress: DOWNLOAD_COMPRESSION }, async (request, reply) => {
    const snapshot = await findSnapshot(database, request.session.userId);
    if (!snapshot) throw createNotFoundError();
    return reply
      .type('application/json; charset=utf-8')
      .header('etag', `"${snapshot.revision}"`)
      .send(snapshot.gzippedJson);
  });

  app.get('/snapshot/meta', async (request): Promise<SnapshotMeta> => {
    const meta = await findSnapshotMeta(database, request.session.userId);
    if (!meta) throw createNotFoundError();
    return meta;
  });
};
