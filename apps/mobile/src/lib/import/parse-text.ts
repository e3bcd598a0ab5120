import { parseDurationCell } from './duration-cell';
import { assertJokeCount } from './import-limits';
import { createParsedJoke, type ParsedJoke, type ParsedSource } from './parsed-joke';

export type TextSplitMode = 'blankLines' | 'headings' | 'lines' | 'files';

type LineType = 'blank' | 'separator' | 'heading' | 'text';

interface TextBlock {
  lineNumber: number;
  firstLine: string;
  otherLines: string[];
}

const HEADING_PATTERN = /^#{1,6}\s+/;
const SEPARATOR_PATTERN = /^[-=_*~#][-=_*~# ]{2,}$|^[—–⸻─][—–⸻─ -]*$/;
const LIST_MARKER_PATTERN = /^(?:[-*+•◦▪☐☑]|\d{1,3}[.)])\s+(?:\[[ xX]\]\s+)?/;
const BOLD_PATTERN = /^\*\*([^*]+)\*\*/;
// Stricter than a table's duration cell, because a title can end in "(90s)" or "(3:00 AM)".
const DURATION = String.raw`\d\d?:[0-5]\d|\d\d?(?:[.,]\d)? ?min(?:ute)?s?`;
const DURATION_SUFFIX_PATTERN = new RegExp(String.raw` (?:[([](${DURATION})[)\]]|[-–—] (${DURATION}))$`, 'i');

/** The types of line that end a joke in each mode. */
const BOUNDARY_TYPES: Record<TextSplitMode, LineType[]> = {
  blankLines: ['blank', 'separator'],
  headings: ['separator', 'heading'],
  lines: ['blank', 'separator', 'heading', 'text'],
  files: [],
};

function getLineType(line: string): LineType {
  const content = line.trim();
  if (content === '') return 'blank';
  if (SEPARATOR_PATTERN.test(content)) return 'separator';
  return HEADING_PATTERN.test(content) ? 'heading' : 'text';
}

/** Rewrites a paragraph's first line that is underlined to its own length as a `#` heading, keeping line numbers. */
function convertUnderlinedHeadings(lines: string[]): void {
  lines.forEach((line, index) => {
    const nextLine = lines[index + 1] ?? '';
    if (nextLine.length !== line.length || lines[index - 1] || !/^(={3,}|-{4,})$/.test(nextLine)) return;
    lines[index] = `# ${line}`;
    lines[index + 1] = '';
  });
}

/** Notes apps start a Markdown file with YAML front matter. It goes to the end, so that it is not the title. */
function moveFrontMatter(lines: string[]): string[] {
  const hasFrontMatter = lines[0] === '---' && /^[\w-]+:/.test(lines[1] ?? '');
  const endIndex = hasFrontMatter ? lines.indexOf('---', 1) : -1;
  return endIndex === -1 ? lines : [...lines.slice(endIndex + 1), ...lines.slice(1, endIndex)];
}

function splitBlocks(lines: string[], mode: TextSplitMode): TextBlock[] {
  const blocks: TextBlock[] = [];
  let openBlock: TextBlock | null = null;
  let isAfterHeading = false;

  lines.forEach((line, index) => {
    const type = getLineType(line);
    // Markdown puts a blank line between a heading and its text. They are one joke, unless another heading follows.
    const boundaryTypes = BOUNDARY_TYPES[mode === 'blankLines' && isAfterHeading ? 'headings' : mode];
    if (boundaryTypes.includes(type)) openBlock = null;
    if (type !== 'blank') isAfterHeading = type === 'heading';

    if (openBlock) {
      openBlock.otherLines.push(line);
    } else if (type === 'heading' || type === 'text') {
      openBlock = { lineNumber: index + 1, firstLine: line, otherLines: [] };
      blocks.push(openBlock);
      assertJokeCount(blocks.length);
    }
  });
  return blocks;
}

/** Splits "Gym (2:30)", "Gym [2 min]" or "Gym - 2:30". */
function splitDurationSuffix(line: string): { title: string; durationSec: number } {
  const match = DURATION_SUFFIX_PATTERN.exec(line);
  const durationSec = match && parseDurationCell(match[1] ?? match[2] ?? '', { numberUnit: null, clockUnit: null });
  if (!match || typeof durationSec !== 'number') return { title: line, durationSec: 0 };
  return { title: line.slice(0, match.index), durationSec };
}

function parseBlock({ lineNumber, firstLine, otherLines }: TextBlock): ParsedJoke {
  const titleLine = firstLine
    .trim()
    .replace(HEADING_PATTERN, '')
    .replace(LIST_MARKER_PATTERN, '')
    .replace(BOLD_PATTERN, '$1');
  const notes = otherLines.join('\n').replace(/^\n+/, '').trimEnd();
  return createParsedJoke(
    { ...splitDurationSuffix(titleLine), notes, status: 'working', topics: [] },
    `Line ${lineNumber}`,
  );
}

export function parseText(text: string, mode: TextSplitMode): ParsedSource {
  const lines = text.split(/\r\n|[\n\r\v\f\u2028\u2029]/).map((line) => line.trimEnd());
  convertUnderlinedHeadings(lines);
  const blocks = splitBlocks(mode === 'files' ? moveFrontMatter(lines) : lines, mode);
  return { jokes: blocks.map(parseBlock), notices: [], ambiguousDuration: null };
}
