import { appendTopic, suggestTopics, topicFormSchema } from './topics';

it('removes surplus whitespace from an entered topic', () => {
  expect(topicFormSchema.parse({ name: ' Road \n trips ' })).toEqual({ name: 'Road trips' });
});

it.each([
  [' ', 'Type a topic.'],
  ['a'.repeat(41), 'Shorten this to 40 characters or fewer.'],
])('rejects the topic %j', (name, message) => {
  expect(topicFormSchema.safeParse({ name }).error?.issues).toMatchObject([{ message }]);
});

it.each([
  ['Clean', ['Café', 'Clean']],
  ['CAFÉ', ['Café']],
])('appending %j to Café gives %j', (name, expected) => {
  expect(appendTopic(['Café'], name)).toEqual(expected);
});

it.each([
  ['', [], ['Travel', 'Café', 'Clean']],
  [' CAFE', [], ['Café']],
  ['', ['travel'], ['Café', 'Clean']],
])('for the text %j, excluding %j, suggests %j', (enteredText, excludedTopics, expected) => {
  expect(suggestTopics(['Travel', 'Café', 'Clean'], enteredText, excludedTopics)).toEqual(expected);
});
