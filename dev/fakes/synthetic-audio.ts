import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { parseAdtsFrames } from '@/data/recordings/adts';

import { ADTS_FIXTURE_BASE64 } from './adts-fixture';

const fixtureFrames = parseAdtsFrames(
  Uint8Array.from(atob(ADTS_FIXTURE_BASE64), (character) => character.charCodeAt(0)),
);
const frameDurationSec = meanBy(fixtureFrames, 'durationSec');

/** Returns the ADTS frames between two times of an endless loop of the fixture. */
export function createAdtsBytes(endSec: number, startSec = 0): Uint8Array<ArrayBuffer> {
  const frameIndexes = range(Math.round(startSec / frameDurationSec), Math.round(endSec / frameDurationSec));
  const frames = frameIndexes.flatMap((frameIndex) => fixtureFrames[frameIndex % fixtureFrames.length] ?? []);
  const bytes = new Uint8Array(sumBy(frames, (frame) => frame.bytes.length));
  let offset = 0;
  for (const frame of frames) {
    bytes.set(frame.bytes, offset);
    offset += frame.bytes.length;
  }
  return bytes;
}

/** A deterministic pseudorandom number in [0, 1). */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43_758.5453) % 1;
}

const PHRASE_DURATION_SEC = 13;

/** Imitates a set: in each phrase some speech, a short pause, then a laugh that fades. */
export function getSpeechLevelDbfs(timeSec: number): number {
  const phraseIndex = Math.floor(timeSec / PHRASE_DURATION_SEC);
  const laughElapsedSec = (timeSec % PHRASE_DURATION_SEC) - 8 - 3 * getNoise(phraseIndex);
  const syllableNoise = getNoise(Math.floor(timeSec * 6));
  if (laughElapsedSec < -0.6) return -38 + 14 * syllableNoise + 8 * getNoise(phraseIndex + 0.25);
  if (laughElapsedSec < 0) return -52 + 4 * syllableNoise;
  return -26 + 22 * getNoise(phraseIndex + 0.5) - 4 * laughElapsedSec + 3 * syllableNoise;
}
