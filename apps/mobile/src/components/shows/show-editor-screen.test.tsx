import { createJokesWithTitles, createSetListWithJokes } from '@test/builders';
import { getSelectedOptionLabel, selectPickerOption } from '@test/pickers';
import { createTestContext, enterText, pressControl, relaunchApp, renderApp, type TestContext } from '@test/render-app';
import { buildShowInput, createShowWithJokes } from '@test/show-builders';
import { rejectWrites } from '@test/test-database';
import { fireEvent, screen } from '@testing-library/react-native';

import { deleteSetList } from '@/data/set-lists/set-list-repository';
import { listShows } from '@/data/shows/show-queries';
import { createShow } from '@/data/shows/show-repository';

let testContext: TestContext;

beforeEach(async () => {
  testContext = await createTestContext();
});

async function startNewShow(venueName: string) {
  await renderApp(testContext, '/shows');
  await pressControl('New show');
  await enterText('Venue', venueName);
}

describe('saving', () => {
  it('stores the entered fields', async () => {
    createSetListWithJokes(testContext.database, createJokesWithTitles(testContext.database, ['A']));
    await startNewShow('The Attic');
    await enterText('City', 'Red Deer');
    await selectPickerOption('State or province', 'Alberta');
    await enterText('Date and time', '2025-03-14T21:30:00Z');
    await selectPickerOption('Set list', 'Tight five');

    await pressControl('Save');

    expect(listShows(testContext.database)).toMatchObject([
      {
        venueName: 'The Attic',
        city: 'Red Deer',
        state: 'AB',
        performedAt: '2025-03-14T21:30:00.000Z',
        setListName: 'Tight five',
      },
    ]);
  });

  it('opens the new show', async () => {
    await startNewShow('The Attic');

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'The Attic' })).toBeOnTheScreen();
  });

  it('creates one show on a double tap', async () => {
    await startNewShow('The Attic');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);

    await screen.findByRole('heading', { name: 'The Attic' });
    expect(listShows(testContext.database)).toHaveLength(1);
  });

  it('rejects a blank venue name', async () => {
    await startNewShow('  ');

    await pressControl('Save');

    expect(screen.getByText('A venue is required.')).toBeOnTheScreen();
  });

  it('keeps the text in the editor if the write fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await startNewShow('The Attic');
    rejectWrites(testContext.database);

    await pressControl('Save');

    expect(await screen.findByText(/^Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Venue')).toHaveDisplayValue('The Attic');
  });
});

describe('location', () => {
  it('is filled in by a venue suggestion', async () => {
    createShow(testContext.database, buildShowInput());
    await startNewShow('lau');

    await pressControl('Laugh Cellar, Red Deer');

    expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Laugh Cellar');
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Red Deer');
    expect(getSelectedOptionLabel('State or province')).toBe('Alberta');
  });

  it('accepts any text as the state', async () => {
    await startNewShow('The Attic');
    await selectPickerOption('State or province', 'Other…');
    await enterText('Region or country', 'Scotland');

    await pressControl('Save');

    expect(listShows(testContext.database)).toMatchObject([{ state: 'Scotland' }]);
  });

  it('keeps typed text if "Other…" is selected again', async () => {
    const show = createShow(testContext.database, buildShowInput({ state: 'Scotland' }));
    await renderApp(testContext, `/shows/${show.id}/edit`);

    await selectPickerOption('State or province', 'Other…');

    expect(screen.getByLabelText('Region or country')).toHaveDisplayValue('Scotland');
  });

  it('replaces typed text with a selected state', async () => {
    const show = createShow(testContext.database, buildShowInput({ state: 'Scotland' }));
    await renderApp(testContext, `/shows/${show.id}/edit`);
    await selectPickerOption('State or province', 'Texas');

    await pressControl('Save');

    expect(listShows(testContext.database)).toMatchObject([{ state: 'TX' }]);
  });
});

describe('set list', () => {
  it('stays selected after it is deleted', async () => {
    const { show, setList } = createShowWithJokes(testContext.database, ['A']);
    deleteSetList(testContext.database, setList.id);

    await renderApp(testContext, `/shows/${show.id}/edit`);

    expect(getSelectedOptionLabel('Set list')).toBe('(deleted set list)');
  });

  it('is unlinked by None', async () => {
    const { show } = createShowWithJokes(testContext.database, ['A']);
    await renderApp(testContext, `/shows/${show.id}/edit`);
    await selectPickerOption('Set list', 'None');

    await pressControl('Save');

    expect(listShows(testContext.database)).toMatchObject([{ setListId: null }]);
  });
});

describe('unsaved changes', () => {
  it('are confirmed before leaving', async () => {
    await startNewShow('The Attic');

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Save your changes?' })).toBeOnTheScreen();
  });

  it('can be restored after process death', async () => {
    await startNewShow('The Attic');
    await enterText('Notes', 'Full room');

    await relaunchApp(testContext);
    await pressControl('The Attic, Unsaved show');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Full room');
  });
});

describe('performing a new show', () => {
  it.each(['Record', 'Time it'])('opens the stage from "%s" without a venue', async (controlName) => {
    await startNewShow('');

    await pressControl(controlName);

    expect(screen).toHavePathname('/stage');
  });

  it('reports a field that is over its limit', async () => {
    await startNewShow('');
    await enterText('City', 'x'.repeat(81));

    await pressControl('Record');

    expect(screen.getByText('Shorten this to 80 characters or fewer.')).toBeOnTheScreen();
  });
});
