import clamp from 'lodash/clamp';

import type { Size } from './digit-layout';

// The smallest windows in which the stage has scale 1.
const PORTRAIT_BASE_SIZE = { width: 393, height: 852 };
const LANDSCAPE_BASE_SIZE = { width: 786, height: 540 };
const MIN_SCALE = 0.7;
const MAX_SCALE = 1.5;

const MAX_UNSCROLLED_JOKE_COUNT = 12;
const MIN_JOKE_ROW_HEIGHT = 18;

/** The factor by which the stage's controls and text grow or shrink with the window. */
export function calculateStageScale({ width, height }: Size): number {
  const baseSize = width > height ? LANDSCAPE_BASE_SIZE : PORTRAIT_BASE_SIZE;
  return clamp(Math.min(width / baseSize.width, height / baseSize.height), MIN_SCALE, MAX_SCALE);
}

/** Fits up to twelve jokes in `listHeight`. A longer list ends in half a row, which indicates that it scrolls. */
export function calculateJokeRowHeight(listHeight: number, jokeCount: number): number {
  const visibleRowCount = jokeCount > MAX_UNSCROLLED_JOKE_COUNT ? MAX_UNSCROLLED_JOKE_COUNT - 0.5 : jokeCount;
  return Math.max(MIN_JOKE_ROW_HEIGHT, Math.floor(listHeight / visibleRowCount));
}
