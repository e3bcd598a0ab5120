import { buildJokeInput, buildSetListInput } from '@test/builders';

import { formatSetListHtml } from './set-list-html';

it('keeps a title as text', () => {
  const html = formatSetListHtml({ ...buildSetListInput(), jokes: [buildJokeInput({ title: '<img src="x"> & me' })] });

  expect(html).toContain('&lt;img src=&quot;x&quot;&gt; &amp; me');
});

it('keeps the name as text', () => {
  expect(formatSetListHtml({ ...buildSetListInput({ name: '<script>' }), jokes: [] })).not.toContain('<script>');
});

it.each([
  [0, 40],
  [5, 40],
  [12, 30],
  [60, 20],
])('prints %d jokes at %d points', (jokeCount, fontSizePt) => {
  const html = formatSetListHtml({ ...buildSetListInput(), jokes: Array(jokeCount).fill(buildJokeInput()) });

  expect(html).toContain(`<ol style="font-size: ${fontSizePt}pt">`);
});
