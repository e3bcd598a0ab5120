import { getDefaultSetListName, getSetListCopyName, isDefaultSetListName } from './set-list-name';

it.each([
  [['Tight five'], 'New set'],
  [['New set'], 'New set 2'],
  [['New set', 'New set 2', 'New set 4'], 'New set 3'],
])('beside %j, the default name is "%s"', (existingNames, expected) => {
  expect(getDefaultSetListName(existingNames)).toBe(expected);
});

it.each([
  ['New set', true],
  ['New set 12', true],
  ['New set for Friday', false],
])('whether "%s" is a default name is %s', (name, expected) => {
  expect(isDefaultSetListName(name)).toBe(expected);
});

it.each([
  ['Club ten', [], 'Club ten copy'],
  ['Club ten', ['Club ten copy'], 'Club ten copy 2'],
  ['Club ten copy 2', ['Club ten copy', 'Club ten copy 2'], 'Club ten copy 3'],
  ['Photocopy', [], 'Photocopy copy'],
])('a copy of "%s" beside %j is named "%s"', (sourceName, existingNames, expected) => {
  expect(getSetListCopyName(sourceName, existingNames)).toBe(expected);
});

it('shortens the name of a copy to 120 characters', () => {
  expect(getSetListCopyName('🎤'.repeat(120), [])).toBe(`${'🎤'.repeat(114)}… copy`);
});
