import { getDefaultSetListName, isDefaultSetListName } from './set-list-name';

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
