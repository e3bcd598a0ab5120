import { createDuplicateMatcher, type JokeText } from './duplicates';
import type { DurationUnit } from './duration-cell';
import { ImportError } from './import-error';
import { assertJokeCount } from './import-limits';
import type { ImportSource } from './import-source';
import { parseTable } from './parse-table';
import { parseText, type TextSplitMode } from './parse-text';
import type { ParsedJoke, ParsedSource } from './parsed-joke';

export type SplitMode = TextSplitMode | 'rows';

export interface ImportOptions {
  splitMode: SplitMode;
  /** Null until the user has answered. */
  durationUnit: DurationUnit | null;
}

export interface ImportCandidate extends ParsedJoke {
  id: string;
  isDuplicate: boolean;
}

export interface ImportPreview extends Omit<ParsedSource, 'jokes'> {
  candidates: ImportCandidate[];
}

const TEXT_SPLIT_MODES: SplitMode[] = ['blankLines', 'headings', 'lines', 'files'];

function hasOnlyTables(sources: ImportSource[]): boolean {
  return sources.every((source) => source.delimiter !== null);
}

/** Text that was only detected to be a table may also be split as text. */
export function listSplitModes(sources: ImportSource[]): SplitMode[] {
  if (sources.every((source) => source.isTableFile)) return ['rows'];
  return hasOnlyTables(sources) ? ['rows', ...TEXT_SPLIT_MODES] : TEXT_SPLIT_MODES;
}

export function getDefaultOptions(sources: ImportSource[]): ImportOptions {
  const textSplitMode = sources.length > 1 ? 'files' : 'blankLines';
  return { splitMode: hasOnlyTables(sources) ? 'rows' : textSplitMode, durationUnit: null };
}

function parseSource({ text, delimiter, isTableFile }: ImportSource, options: ImportOptions): ParsedSource {
  if (options.splitMode !== 'rows' && !isTableFile) return parseText(text, options.splitMode);
  if (delimiter === null) throw new TypeError('A source that is split into rows must have a delimiter');
  return parseTable(text, delimiter, options.durationUnit);
}

/** Starts every location with the file's name. */
function parseNamedSource(source: ImportSource, options: ImportOptions): ParsedSource {
  const prefix = `${source.fileName} · `;
  try {
    const { jokes, notices, ambiguousDuration } = parseSource(source, options);
    return {
      jokes: jokes.map((parsedJoke) => ({ ...parsedJoke, location: prefix + parsedJoke.location })),
      notices:
        jokes.length === 0 ? [`${source.fileName} has no bits in it.`] : notices.map((notice) => prefix + notice),
      ambiguousDuration,
    };
  } catch (error) {
    throw error instanceof ImportError ? new ImportError(prefix + error.title, error.message) : error;
  }
}

/** A repeat stays selected, so that an exported library imports unchanged. */
function flagRepeatedCandidates(candidates: ImportCandidate[]): void {
  const firstCandidatesByTitle = new Map<string, ImportCandidate>();
  for (const candidate of candidates) {
    const firstCandidate = firstCandidatesByTitle.get(candidate.joke.title);
    if (!firstCandidate) {
      firstCandidatesByTitle.set(candidate.joke.title, candidate);
    } else if (firstCandidate.joke.notes === candidate.joke.notes) {
      candidate.problems.push(`It’s the same as ${firstCandidate.location}.`);
    }
  }
}

/** Throws an `ImportError` if the sources hold no jokes, too many, or a table that cannot be read. */
export function buildImportPreview(
  sources: ImportSource[],
  options: ImportOptions,
  existingJokes: readonly JokeText[],
): ImportPreview {
  const isDuplicate = createDuplicateMatcher(existingJokes);
  const preview: ImportPreview = { candidates: [], notices: [], ambiguousDuration: null };

  for (const source of sources) {
    const parsedSource = sources.length > 1 ? parseNamedSource(source, options) : parseSource(source, options);
    assertJokeCount(preview.candidates.length + parsedSource.jokes.length);
    for (const parsedJoke of parsedSource.jokes) {
      const id = String(preview.candidates.length);
      preview.candidates.push({ ...parsedJoke, id, isDuplicate: isDuplicate(parsedJoke.joke) });
    }
    preview.notices = preview.notices.concat(parsedSource.notices);
    preview.ambiguousDuration ??= parsedSource.ambiguousDuration;
  }

  if (preview.candidates.length === 0) {
    throw new ImportError('No bits found', 'There’s no text in that, or nothing below the column names.');
  }
  flagRepeatedCandidates(preview.candidates);
  return preview;
}

export function isSelectedByDefault(candidate: ImportCandidate): boolean {
  return candidate.isValid && !candidate.isDuplicate;
}
