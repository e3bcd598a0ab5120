import type { IncomingHttpHeaders } from 'node:http';

import { ApiError } from '../errors';

// A proxy that recompresses a response marks its ETag as weak; the revision is the same.
const ENTITY_TAG_PATTERN = /^(?:W\/)?"([^"]+)"$/;

export type Precondition = { type: 'none' } | { type: 'absent' } | { type: 'revision'; revision: string };

/** Refuses a header that it cannot apply, since ignoring it would overwrite the Snapshot. */
export function parsePrecondition(headers: IncomingHttpHeaders): Precondition {
  const { 'if-match': ifMatch, 'if-none-match': ifNoneMatch } = headers;
  if (ifMatch === undefined && ifNoneMatch === undefined) return { type: 'none' };
  if (ifMatch === undefined && ifNoneMatch === '*') return { type: 'absent' };

  const revision = ifMatch?.match(ENTITY_TAG_PATTERN)?.[1];
  if (revision && ifNoneMatch === undefined) return { type: 'revision', revision };
  throw new ApiError('invalid_request', 'The precondition must be either If-Match: "<revision>" or If-None-Match: *');
}
