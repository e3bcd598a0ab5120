import { createJokesWithTitles, createSetListWithJokes } from '@test/builders';
import { recordQueries } from '@test/query-recorder';
import { advanceTime, createTestContext, enterText, pressControl, renderApp } from '@test/render-app';
import { createRenderRecorder } from '@test/render-recorder';
import { createRecordedShow, createShowWithJokes, RECORDING } from '@test/show-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Dimensions } from 'react-native';
import { Gesture, State } from 'react-native-gesture-handler';

import * as jokeQueries from '@/data/jokes/joke-queries';

import { JokeRowContent } from './jokes/joke-row-content';
import { JokeDragSource } from './set-lists/joke-drag-source';
import { DragHandle } from './ui/drag-handle';
import { Touchable } from './ui/touchable';

const TITLES = ['Airport', 'Banking', 'Camping', 'Dentist'];
const ROW_HEIGHT = 72;

const recordRenders = createRenderRecorder();

async function openStage(mode: 'timer' | 'recorder') {
  const testContext = await createTestContext();
  const { show } = createShowWithJokes(testContext.database, TITLES);
  await renderApp(testContext, `/stage?mode=${mode}&showId=${show.id}`);
}

it('re-renders only the digits on a timer tick', async () => {
  await openStage('timer');
  await pressControl('Start timer');

  const componentNames = await recordRenders(() => advanceTime(3_000));

  expect(componentNames).toEqual(['AppText', 'ElapsedDigits']);
});

it('re-renders only the meter on a level sample', async () => {
  await openStage('recorder');
  await pressControl('Start');

  const componentNames = await recordRenders(() => advanceTime(300));

  expect(componentNames).toEqual(['LevelMeter']);
});

it('re-renders only the digits and the meter across a checkpoint of a recording', async () => {
  await openStage('recorder');
  await pressControl('Start');

  const componentNames = await recordRenders(() => advanceTime(11_000));

  expect(componentNames).toEqual(['AppText', 'ElapsedDigits', 'LevelMeter']);
});

it('re-renders only the scrubber on a playback tick', async () => {
  const testContext = await createTestContext();
  const { documentFiles, audioPlayers } = testContext.services;
  documentFiles.files.set(RECORDING.audioUri, new Uint8Array(1));
  const { show } = createRecordedShow(testContext.database, { Airport: 0, Banking: 164 });
  await renderApp(testContext, `/shows/${show.id}`);
  await pressControl('Play');

  const componentNames = await recordRenders(() => act(async () => audioPlayers[0].emitStatus({ positionSec: 60 })));

  expect(componentNames).toEqual(['AppText', 'PlaybackScrubber']);
});

async function openJokes() {
  const testContext = await createTestContext();
  createJokesWithTitles(testContext.database, TITLES);
  await renderApp(testContext);
}

it('re-renders only the row of the joke that was saved', async () => {
  await openJokes();
  await pressControl(/^Airport/);
  await enterText('Title', 'Airport security');
  jest.mocked(JokeRowContent).mockClear();

  await pressControl('Save');

  expect(jest.mocked(JokeRowContent).mock.calls.map(([props]) => props.joke.title)).toEqual(['Airport security']);
});

it('re-renders no row when a new joke is started', async () => {
  await openJokes();

  expect(await recordRenders(() => pressControl('New joke'))).not.toContain('JokeRowContent');
});

it('re-renders only the checkbox that is toggled', async () => {
  await openJokes();
  await pressControl('Sort and filter');
  await pressControl('Select bits');
  jest.mocked(Touchable).mockClear();

  await pressControl(/^Banking/, 'checkbox');

  const checkboxCalls = jest.mocked(Touchable).mock.calls.filter(([props]) => props.role === 'checkbox');
  expect(checkboxCalls.map(([props]) => props['aria-label'])).toEqual([expect.stringMatching(/^Banking/)]);
});

describe('a keystroke in the notes', () => {
  beforeEach(async () => {
    await openJokes();
    await pressControl(/^Airport/);
    await enterText('Notes', 'A');
  });

  it('re-renders only the input and its counter', async () => {
    const componentNames = await recordRenders(() => enterText('Notes', 'An'));

    expect(componentNames).toEqual(['AppTextInput', 'FieldMessage', 'JokeNotesMessage', 'JokeTextInput']);
  });

  it('runs no query', async () => {
    expect(await recordQueries(() => enterText('Notes', 'An'))).toEqual([]);
  });
});

describe('in reorder mode', () => {
  const panSpy = jest.spyOn(Gesture, 'Pan');

  beforeEach(async () => {
    await openJokes();
    panSpy.mockClear();
    await pressControl('Reorder');
    for (const [index, title] of TITLES.entries()) {
      const layout = { x: 0, y: index * ROW_HEIGHT, width: 393, height: ROW_HEIGHT };
      let cell = screen.getByText(title);
      while (!cell.props.onLayout) cell = cell.parent!;
      await fireEvent(cell, 'layout', { nativeEvent: { layout } });
    }
  });

  // Jest delivers no gesture events to worklets, so the tests call the handlers.
  function getPanHandlers() {
    return panSpy.mock.results[0].value.handlers;
  }

  /** Leaves the first row over the second. */
  async function dragFirstRow() {
    const { onTouchesDown, onBegin, onUpdate } = getPanHandlers();
    onTouchesDown();
    onBegin({ state: State.BEGAN, y: ROW_HEIGHT / 2, translationY: 0 });
    await fireEvent(screen.getByLabelText('Reorder Airport'), 'pressIn');
    await advanceTime(100);
    onUpdate({ state: State.ACTIVE, translationY: 80, absoluteY: 300, velocityY: 1 });
    await advanceTime(500);
  }

  async function dropRow() {
    getPanHandlers().onEnd({ state: State.END });
    await advanceTime(1_000);
  }

  it('re-renders nothing during a drag', async () => {
    expect(await recordRenders(dragFirstRow)).toEqual([]);
  });

  it('runs no query during a drag', async () => {
    expect(await recordQueries(dragFirstRow)).toEqual([]);
  });

  it('moves a dropped row without reading the list again', async () => {
    await dragFirstRow();
    const listSpy = jest.spyOn(jokeQueries, 'listJokes').mockClear();

    await dropRow();

    expect(screen.getByLabelText('Reorder Airport')).toHaveAccessibilityValue({ text: '2 of 4' });
    expect(listSpy).not.toHaveBeenCalled();
  });

  it('re-renders only the rows that a drop moves', async () => {
    await dragFirstRow();
    jest.mocked(DragHandle).mockClear();

    await dropRow();

    expect(jest.mocked(DragHandle).mock.calls.map(([props]) => props.itemLabel)).toEqual(['Banking', 'Airport']);
  });
});

describe('in the side-by-side set list editor', () => {
  let sourceProps: ComponentProps<typeof JokeDragSource>;

  beforeEach(async () => {
    Dimensions.set({ window: { width: 1194, height: 834, scale: 2, fontScale: 1 } });
    const testContext = await createTestContext();
    const jokeIds = createJokesWithTitles(testContext.database, TITLES);
    const { id } = createSetListWithJokes(testContext.database, jokeIds.slice(0, 2));
    await renderApp(testContext, `/set-lists/${id}`);
    [sourceProps] = jest.mocked(JokeDragSource).mock.lastCall!;
  });

  /** Calls the gesture's worklets, and returns once the preview of the dragged joke is mounted. */
  async function dragAvailableJoke() {
    const { joke, drag } = sourceProps;
    drag.startDrag(joke, { x: 10, y: 10, absoluteX: 10, absoluteY: 300 });
    await advanceTime(100);
    drag.updateDrag({ x: 800, y: 10, absoluteX: 800, absoluteY: 300 });
    await advanceTime(500);
  }

  it('renders only the preview during a drag', async () => {
    expect(await recordRenders(dragAvailableJoke)).toEqual(['AppText', 'Badge', 'JokeDragOverlay', 'JokeRowContent']);
  });

  it('runs no query during a drag', async () => {
    expect(await recordQueries(dragAvailableJoke)).toEqual([]);
  });

  it.each([
    ['a keystroke in the name', () => enterText('Set list name', 'Late show')],
    ['adding a joke', () => pressControl(/^Add Camping/)],
  ])('does not read the available jokes again after %s', async (_name, performAction) => {
    const listSpy = jest.spyOn(jokeQueries, 'listJokes').mockClear();

    await performAction();

    expect(listSpy).not.toHaveBeenCalled();
  });
});
