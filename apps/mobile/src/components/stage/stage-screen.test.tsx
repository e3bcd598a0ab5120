import { advanceTime, createTestContext, enterText, pressControl, renderApp } from '@test/render-app';
import { createShowWithJokes } from '@test/show-builders';
import { screen } from '@testing-library/react-native';

import { listShows } from '@/data/shows/show-queries';
import { updateShow } from '@/data/shows/show-repository';

type ShowRecords = ReturnType<typeof createShowWithJokes>;

/** The library has one show, of 5:00 at Laugh Cellar. */
async function openScreen(getUrl: (records: ShowRecords) => string) {
  const testContext = await createTestContext();
  const { database } = testContext;
  const records = createShowWithJokes(database, ['Airport bit']);
  updateShow(database, records.show.id, { durationSec: 300 });
  await renderApp(testContext, getUrl(records));
  return { getShows: () => listShows(database) };
}

async function openRecorderFromSetList() {
  const showContext = await openScreen(({ setList }) => `/set-lists/${setList.id}`);
  await pressControl('Perform');
  await pressControl('Record');
  return showContext;
}

async function recordThreeSeconds() {
  await pressControl('Start');
  await advanceTime(2_500);
  await pressControl('Stop');
}

describe('Perform', () => {
  it('creates no show before the start', async () => {
    const { getShows } = await openRecorderFromSetList();

    await pressControl('Close');

    expect(getShows()).toHaveLength(1);
  });

  it('saves the show before it asks for the venue', async () => {
    const { getShows } = await openRecorderFromSetList();

    await recordThreeSeconds();

    expect(getShows()[0]).toMatchObject({ venueName: 'Unnamed venue', setListName: 'Tight five', durationSec: 3 });
  });

  it('selects a recent venue in one tap', async () => {
    const { getShows } = await openRecorderFromSetList();
    await recordThreeSeconds();

    await pressControl('Laugh Cellar, Red Deer, AB');

    expect(getShows()[0]).toMatchObject({ venueName: 'Laugh Cellar', city: 'Red Deer', state: 'AB', durationSec: 3 });
  });

  it('opens the show under a typed venue name', async () => {
    await openRecorderFromSetList();
    await recordThreeSeconds();

    await enterText('Venue', ' Corner Tap ');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Corner Tap' })).toBeOnTheScreen();
  });

  it.each([
    ['laugh cellar ', '', { venueName: 'Laugh Cellar', city: 'Red Deer' }],
    ['Corner Tap', 'Edmonton', { venueName: 'Corner Tap', city: 'Edmonton' }],
  ])('saves the venue "%s" with the city "%s" as %j', async (venueName, city, expected) => {
    const { getShows } = await openRecorderFromSetList();
    await recordThreeSeconds();
    await enterText('Venue', venueName);
    await enterText('City', city);

    await pressControl('Save');

    expect(getShows()[0]).toMatchObject(expected);
  });

  it('discards the saved show from the venue prompt', async () => {
    const { getShows } = await openRecorderFromSetList();
    await recordThreeSeconds();

    await pressControl('Discard, it was a rehearsal');
    await pressControl('Discard');

    expect(getShows()).toMatchObject([{ durationSec: 300 }]);
  });
});

it.each([
  ['Same again', [3, 300]],
  ['Replace this one', [3]],
])('after "%s" on a performed show has the durations %j', async (choice, expected) => {
  const { getShows } = await openScreen(({ show }) => `/shows/${show.id}`);
  await pressControl('Record');
  await pressControl(choice);

  await recordThreeSeconds();

  expect(getShows().map((show) => show.durationSec)).toEqual(expected);
});

describe('from the editor of a new show', () => {
  beforeEach(async () => {
    await openScreen(() => '/shows');
    await pressControl('New show');
    await enterText('Venue', 'Corner Tap');
    await pressControl('Record');
  });

  it('returns to the entered values if it closes before the start', async () => {
    await pressControl('Close');

    expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Corner Tap');
  });

  it('opens the saved show', async () => {
    await recordThreeSeconds();

    expect(await screen.findByRole('heading', { name: 'Corner Tap' })).toBeOnTheScreen();
  });

  it('removes the editor from the navigation stack', async () => {
    await recordThreeSeconds();

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Shows' })).toBeOnTheScreen();
  });
});

it('disables the time warning in the settings', async () => {
  await openScreen(() => '/settings/stage');

  await pressControl('The light, 1:00 before');
  await pressControl('Turn off');

  expect(screen.getByRole('button', { name: 'The light, Off' })).toBeOnTheScreen();
});
