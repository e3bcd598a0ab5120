import { isNull } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { jokes, performedJokes, setListItems, setLists, shows } from '@/data/database/tables';
import { findJoke } from '@/data/jokes/joke-queries';
import { createJoke, deleteJoke, moveJoke, updateJoke } from '@/data/jokes/joke-repository';
import { addJokeToSetList, moveSetListItem, removeJokeFromSetList } from '@/data/set-lists/set-list-item-repository';
import { listSetListItems } from '@/data/set-lists/set-list-queries';
import { deleteSetList, moveSetList, updateSetList } from '@/data/set-lists/set-list-repository';
import { appendJokeToShow, removePerformedJoke, setPerformedJokeRating } from '@/data/shows/performed-joke-repository';
import { attachRecording } from '@/data/shows/recording-repository';
import { createShow, deleteShow, updateShow } from '@/data/shows/show-repository';
import { purgeTrashItems } from '@/data/trash/purge-records';
import { listTrashItems } from '@/data/trash/trash-queries';
import { undeleteTrashItem } from '@/data/trash/undelete-records';

import { buildJokeInput, createSetListWithJokes } from '../builders';
import { buildShowInput, FUTURE_TIMESTAMP, RECORDING } from '../show-builders';
import { createRequiredLine, pickElement, releaseLines, type ModelState } from './model-state';

/** `choices` select the edited record and the edit's argument. */
export interface Edit {
  name: string;
  choices: [number, number];
}

function listLiveRows({ orm }: Database, table) {
  return orm.select().from(table).where(isNull(table.deletedAt)).all();
}

/** Appends a line for an even `choice`, and replaces the notes for an odd one. */
function editNotes(state: ModelState, notes: string, choice: number) {
  if (choice % 2 === 0) return `${notes}\n${createRequiredLine(state)}`;
  releaseLines(state, notes.split('\n'));
  return createRequiredLine(state);
}

const JOKE_EDITS = {
  editJokeNotes: ({ state, database, target, choice }) => {
    const joke = findJoke(database, target.id);
    updateJoke(database, joke.id, { ...joke, notes: editNotes(state, joke.notes, choice) });
  },
  editJokeFields: ({ database, target, choice }) => {
    const topics = [['Travel'], ['travel', 'Food'], []][choice % 3];
    updateJoke(database, target.id, { ...findJoke(database, target.id), title: `Title ${choice}`, topics });
  },
  moveJoke: ({ database, target, secondTarget }) => moveJoke(database, { id: target.id, targetId: secondTarget.id }),
  deleteJoke: ({ state, database, target }) => {
    releaseLines(state, findJoke(database, target.id).notes.split('\n'));
    deleteJoke(database, target.id);
  },
  createSetList: ({ database, target }) => createSetListWithJokes(database, [target.id]),
};

const SET_LIST_EDITS = {
  renameSetList: ({ database, target, choice }) => updateSetList(database, target.id, { name: `Name ${choice}` }),
  moveSetList: ({ database, target, secondTarget }) =>
    moveSetList(database, { id: target.id, targetId: secondTarget.id }),
  deleteSetList: ({ database, target }) => deleteSetList(database, target.id),
  addItem: ({ database, target, choice }) => {
    const joke = pickElement(listLiveRows(database, jokes), choice);
    if (joke) addJokeToSetList(database, { setListId: target.id, jokeId: joke.id, position: choice });
  },
  createShow: ({ state, database, target, choice }) => {
    const input = buildShowInput({ setListId: target.id, notes: createRequiredLine(state) });
    createShow(database, choice % 2 === 0 ? input : { ...input, performedAt: FUTURE_TIMESTAMP });
  },
};

const ITEM_EDITS = {
  removeItem: ({ database, target }) => removeJokeFromSetList(database, target),
  moveItem: ({ database, target: { id, setListId }, choice }) => {
    const targetId = pickElement(listSetListItems(database, setListId), choice).id;
    moveSetListItem(database, setListId, { id, targetId });
  },
};

const SHOW_EDITS = {
  editShowNotes: ({ state, database, target, choice }) =>
    updateShow(database, target.id, { notes: editNotes(state, target.notes, choice) }),
  recordShow: ({ database, target, recordedShowIds }) => {
    attachRecording(database, target.id, RECORDING);
    recordedShowIds.add(target.id);
  },
  deleteShow: ({ state, database, target, recordedShowIds }) => {
    releaseLines(state, target.notes.split('\n'));
    recordedShowIds.delete(target.id);
    deleteShow(database, target.id);
  },
  addPerformedJoke: ({ database, target, choice }) => {
    const joke = pickElement(listLiveRows(database, jokes), choice);
    if (joke) appendJokeToShow(database, target.id, joke);
  },
};

const PERFORMED_JOKE_EDITS = {
  removePerformedJoke: ({ database, target }) => removePerformedJoke(database, target),
  ratePerformedJoke: ({ database, target, choice }) =>
    setPerformedJokeRating(database, { id: target.id, rating: pickElement(['high', 'low', null], choice) }),
};

const TRASH_EDITS = {
  undeleteRecord: ({ database, target }) => undeleteTrashItem(database, target),
  purgeTrash: ({ database, recordedShowIds }) => {
    const items = listTrashItems(database);
    purgeTrashItems(database, { deleteFile: () => {} }, items);
    for (const { id } of items) recordedShowIds.delete(id);
  },
};

const LIBRARY_EDITS = {
  createJokeWithoutNotes: ({ database }) => createJoke(database, buildJokeInput({ notes: '' })),
  createJoke: ({ state, database }) => createJoke(database, buildJokeInput({ notes: createRequiredLine(state) })),
};

const EDIT_GROUPS = [
  { edits: LIBRARY_EDITS, listTargets: (database) => [database] },
  { edits: JOKE_EDITS, listTargets: (database) => listLiveRows(database, jokes) },
  { edits: SET_LIST_EDITS, listTargets: (database) => listLiveRows(database, setLists) },
  { edits: ITEM_EDITS, listTargets: ({ orm }) => orm.select().from(setListItems).all() },
  { edits: SHOW_EDITS, listTargets: (database) => listLiveRows(database, shows) },
  { edits: PERFORMED_JOKE_EDITS, listTargets: ({ orm }) => orm.select().from(performedJokes).all() },
  { edits: TRASH_EDITS, listTargets: listTrashItems },
];

export const EDIT_NAMES = EDIT_GROUPS.flatMap(({ edits }) => Object.keys(edits));

/** Edits through the app's repositories. Does nothing if the device has no record that the edit applies to. */
export function applyEdit(state: ModelState, deviceIndex: number, { name, choices: [targetChoice, choice] }: Edit) {
  const { database } = state.devices[deviceIndex];
  const { edits, listTargets } = EDIT_GROUPS.find((group) => name in group.edits);
  const targets = listTargets(database);
  if (targets.length === 0) return;

  edits[name]({
    state,
    database,
    choice,
    target: pickElement(targets, targetChoice),
    secondTarget: pickElement(targets, choice),
    recordedShowIds: state.recordedShowIds[deviceIndex],
  });
}
