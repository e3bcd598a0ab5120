import type { JokeInput, SetListInput } from '@setlight/schema';

import { formatDuration } from '@/lib/duration';
import { formatJokeDuration } from '@/lib/jokes/joke-duration';
import { calculateSetLengthSec } from '@/lib/set-lists/set-length';
import { formatCount } from '@/lib/text';

export interface ExportedSetList extends SetListInput {
  jokes: readonly Pick<JokeInput, 'title' | 'durationSec'>[];
}

export function describeJokeDuration(durationSec: number): string {
  return durationSec === 0 ? 'untimed' : formatJokeDuration(durationSec);
}

/** Formats as "2 bits · 4:15 · target 5:00". */
export function formatSetListSummary(setList: ExportedSetList): string {
  const lengthSec = calculateSetLengthSec(setList, setList.jokes);
  const summary = `${formatCount(setList.jokes.length, 'bit')} · ${formatDuration(lengthSec)}`;
  return setList.targetLengthSec === null ? summary : `${summary} · target ${formatDuration(setList.targetLengthSec)}`;
}

export function formatSetListText(setList: ExportedSetList): string {
  const itemLines = setList.jokes.map(
    (joke, index) => `${index + 1}. ${joke.title} (${describeJokeDuration(joke.durationSec)})`,
  );
  return [setList.name, formatSetListSummary(setList), '', ...itemLines].join('\n').trimEnd();
}
