import { describeBulkPurge, describeItemPurge, describeTrashItem } from './trash-text';

const RECORD = { id: 'id', deletedAt: '2025-04-01T12:00:00.000Z' };
const JOKE = { ...RECORD, recordType: 'joke', title: 'Airport bit', notesPreview: '' } as const;
const SET_LIST = { ...RECORD, recordType: 'setList', title: 'Tight five', jokeCount: 2 } as const;
const SHOW = {
  ...RECORD,
  recordType: 'show',
  title: 'Laugh Cellar',
  performedAt: '2025-03-14T21:30',
  audioUri: null,
} as const;
const RECORDED_SHOW = { ...SHOW, audioUri: 'recordings/show.aac' };

it.each([
  ['Bit', JOKE],
  ['Bit · TSA took my yogurt.', { ...JOKE, notesPreview: 'TSA took my yogurt.' }],
  ['Set list · 2 bits', SET_LIST],
  ['Show · Mar 14, 2025', SHOW],
  ['Recorded show · Mar 14, 2025', RECORDED_SHOW],
])('describes an item as "%s"', (expected, item) => {
  expect(describeTrashItem(item)).toBe(expected);
});

it.each([
  ['“Airport bit” and its notes', JOKE],
  ['“Tight five” and its running order', SET_LIST],
  ['Laugh Cellar on Fri, Mar 14, 2025 at 9:30 PM, with its notes and ratings', SHOW],
  ['with its recording, notes and ratings', RECORDED_SHOW],
])('names the loss as "%s"', (expected, item) => {
  expect(describeItemPurge(item)).toContain(expected);
});

it.each([
  ['1 bit', [JOKE]],
  ['2 bits and 1 set list', [JOKE, SET_LIST, JOKE]],
  ['1 bit, 2 shows and 1 recording', [JOKE, SHOW, RECORDED_SHOW]],
])('counts the loss as %s', (expected, items) => {
  expect(describeBulkPurge(items)).toBe(`You’ll lose ${expected}. This can’t be undone.`);
});
