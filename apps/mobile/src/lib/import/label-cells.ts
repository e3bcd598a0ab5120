import { jokeInputSchema, type JokeStatus } from '@setlight/schema';
import uniqBy from 'lodash/uniqBy';

import { parseTableRows } from './table-rows';

const SOLID_PATTERN = /^(solid|done|ready|finished|polished)[.!]?$/;
const WORKING_PATTERN = /^(working|wip|(work[ -])?in[ -]progress|draft|new|idea)[.!]?$/;

/** Returns null if `cell` names no status. */
export function parseStatusCell(cell: string): JokeStatus | null {
  const name = cell.normalize('NFKC').trim().toLowerCase();
  if (SOLID_PATTERN.test(name)) return 'solid';
  return WORKING_PATTERN.test(name) ? 'working' : null;
}

/** Returns null if the topics exceed a joke's limits. A topic in quotation marks may contain a separator. */
export function parseTopicsCell(cell: string): string[] | null {
  const names = cell.includes('"') ? parseTableRows(cell, ',').flatMap((row) => row.cells) : cell.split(/[,;\n]/);
  const topics = uniqBy(names.map((name) => name.trim()).filter(Boolean), (name) => name.toLowerCase());
  return jokeInputSchema.shape.topics.safeParse(topics).data ?? null;
}
