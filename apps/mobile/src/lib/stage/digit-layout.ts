export interface Size {
  width: number;
  height: number;
}

// Metrics of the semibold display font's tabular figures, rounded up so that the text is never truncated.
const DIGIT_WIDTH_EM = 0.62;
const COLON_WIDTH_EM = 0.24;
export const DIGIT_HEIGHT_EM = 0.8;

/** Returns the largest font size at which `durationText`, such as "12:34", fits in `bounds`. */
export function calculateDigitFontSize(durationText: string, bounds: Size): number {
  const colonCount = durationText.split(':').length - 1;
  const digitCount = durationText.length - colonCount;
  const textWidthEm = digitCount * DIGIT_WIDTH_EM + colonCount * COLON_WIDTH_EM;
  return Math.floor(Math.min(bounds.width / textWidthEm, bounds.height / DIGIT_HEIGHT_EM));
}
