import { MAX_JOKE_NOTES_LENGTH, MAX_JOKE_TITLE_LENGTH, type JokeInput } from '@setlight/schema';

import { countCharacters, formatInteger, getFirstLine, truncateText } from '@/lib/text';

export interface ParsedJoke {
  joke: JokeInput;
  /** Such as "Row 4" or "Line 12". */
  location: string;
  /** What was changed or is wrong, in the user's words. */
  problems: string[];
  /** False if `joke` exceeds a limit, and so cannot be imported. */
  isValid: boolean;
}

export interface ParsedSource {
  jokes: ParsedJoke[];
  /** Names the rows that were not read as jokes. */
  notices: string[];
  /** The first duration whose unit only the user knows. */
  ambiguousDuration: string | null;
}

/** Makes the title one line within its limit, without losing text. */
export function createParsedJoke(input: JokeInput, location: string, fieldProblems: string[] = []): ParsedJoke {
  const problems = [...fieldProblems];
  const sourceTitle = input.title.trim();
  const titleLine = getFirstLine(sourceTitle) || getFirstLine(input.notes);
  const title = truncateText(titleLine, MAX_JOKE_TITLE_LENGTH) || 'Untitled';
  let { notes } = input;

  if (titleLine === '') problems.push('It has no title.');
  if (sourceTitle !== '' && title !== sourceTitle) {
    notes = notes === '' ? sourceTitle : `${sourceTitle}\n${notes}`;
    problems.push('The title is shortened, and kept whole in the notes.');
  }

  const isValid = notes.length <= MAX_JOKE_NOTES_LENGTH || countCharacters(notes) <= MAX_JOKE_NOTES_LENGTH;
  if (!isValid) {
    problems.push(
      `The notes are over ${formatInteger(MAX_JOKE_NOTES_LENGTH)} characters. Split this bit to import it.`,
    );
  }
  return { joke: { ...input, title, notes }, location, problems, isValid };
}
