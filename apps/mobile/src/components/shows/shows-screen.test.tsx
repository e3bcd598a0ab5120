import { createTestContext, enterText, pressControl, renderApp } from '@test/render-app';
import { buildShowInput, createShowWithJokes } from '@test/show-builders';
import { screen } from '@testing-library/react-native';

import { shows } from '@/data/database/tables';
import { deleteSetList } from '@/data/set-lists/set-list-repository';
import { createShow } from '@/data/shows/show-repository';

async function renderTwoShows() {
  const testContext = await createTestContext();
  createShowWithJokes(testContext.database, ['A']);
  createShow(
    testContext.database,
    buildShowInput({ venueName: 'The Attic', city: 'Calgary', performedAt: '2025-04-14T12:00:00Z' }),
  );
  await renderApp(testContext, '/shows');
}

it('displays the empty state without shows', async () => {
  await renderApp(await createTestContext(), '/shows');

  expect(screen.getByRole('heading', { name: 'Log your first show.' })).toBeOnTheScreen();
});

it('groups shows by month, newest first', async () => {
  await renderTwoShows();

  const headings = screen.getAllByRole('heading', { name: /2025/ });
  expect(headings.map((heading) => heading.props.children)).toEqual(['April 2025', 'March 2025']);
});

it('describes a show by its location and set list', async () => {
  await renderTwoShows();

  expect(screen.getByText('Red Deer, AB · Tight five')).toBeOnTheScreen();
});

it('marks a deleted set list', async () => {
  const testContext = await createTestContext();
  deleteSetList(testContext.database, createShowWithJokes(testContext.database, ['A']).setList.id);

  await renderApp(testContext, '/shows');

  expect(screen.getByText('Red Deer, AB · (deleted set list)')).toBeOnTheScreen();
});

it('marks a show that has a recording', async () => {
  const testContext = await createTestContext();
  createShow(testContext.database, buildShowInput());
  testContext.database.orm.update(shows).set({ audioUri: 'recording.m4a', durationSec: 612 }).run();

  await renderApp(testContext, '/shows');

  expect(screen.getByRole('button', { name: /10:12, has a recording$/ })).toBeOnTheScreen();
});

it('lists only the shows in a searched city', async () => {
  await renderTwoShows();

  await enterText('Search venues and cities', 'calgary');

  expect(screen.getByText('The Attic')).toBeOnTheScreen();
  expect(screen.queryByText('Laugh Cellar')).not.toBeOnTheScreen();
});

it('offers all shows after a search with no match', async () => {
  await renderTwoShows();
  await enterText('Search venues and cities', 'Carnegie');

  await pressControl('See all shows');

  expect(screen.getByText('Laugh Cellar')).toBeOnTheScreen();
});
