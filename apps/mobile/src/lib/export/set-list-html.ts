import clamp from 'lodash/clamp';
import escape from 'lodash/escape';

import { describeJokeDuration, formatSetListSummary, type ExportedSetList } from './set-list-text';

const MIN_FONT_SIZE_PT = 20;
const MAX_FONT_SIZE_PT = 40;
// The height below the heading on US Letter, which is shorter than A4.
const LIST_HEIGHT_PT = 590;
const ROW_HEIGHT_EM = 1.6;

const STYLESHEET = `
  @page { margin: 16mm; }
  body { margin: 0; color: #000; font-family: -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 28pt; }
  p { margin: 4pt 0 0; padding-bottom: 10pt; border-bottom: 2pt solid; font-size: 14pt; }
  ol { margin: 0; padding: 0; }
  li { display: flex; align-items: baseline; gap: 12pt; padding: 0.2em 0; line-height: 1.15; break-inside: avoid; }
  li + li { border-top: 0.5pt solid #bbb; }
  b { flex: 1; }
  small { min-width: 1.2em; color: #444; font-size: 0.6em; font-variant-numeric: tabular-nums; }
`;

/** Uses the largest font size at which one-line titles fit on one page. */
export function formatSetListHtml(setList: ExportedSetList): string {
  const fittingSizePt = Math.floor(LIST_HEIGHT_PT / ROW_HEIGHT_EM / setList.jokes.length);
  const items = setList.jokes.map(
    ({ title, durationSec }, index) =>
      `<li><small>${index + 1}</small><b dir="auto">${escape(title)}</b><small>${describeJokeDuration(durationSec)}</small></li>`,
  );
  return `<!DOCTYPE html>
<html>
<head><meta charset="utf-8"><title>${escape(setList.name)}</title><style>${STYLESHEET}</style></head>
<body>
<h1 dir="auto">${escape(setList.name)}</h1>
<p>${formatSetListSummary(setList)}</p>
<ol style="font-size: ${clamp(fittingSizePt, MIN_FONT_SIZE_PT, MAX_FONT_SIZE_PT)}pt">${items.join('\n')}</ol>
</body>
</html>`;
}
