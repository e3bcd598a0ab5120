import { emailSchema, signInCodeSchema } from './api';

it.each([
  [' Me+sets@Example.co.uk ', 'me+sets@example.co.uk'],
  ["O'Brien@example.com\n", "o'brien@example.com"],
])('normalizes the address %j', (input, expected) => {
  expect(emailSchema.parse(input)).toBe(expected);
});

it.each(['', 'me@', 'me@example', 'a@example.com, b@example.com', `${'a'.repeat(250)}@example.com`])(
  'refuses the address %j with one message',
  (input) => {
    expect(emailSchema.safeParse(input).error?.issues).toMatchObject([
      { message: 'Enter an e-mail address like name@example.com.' },
    ]);
  },
);

it('keeps the leading zeros of a code', () => {
  expect(signInCodeSchema.parse(' 001234 ')).toBe('001234');
});

it.each(['12345', '1234567', '12345a'])('refuses the code %j', (input) => {
  expect(signInCodeSchema.safeParse(input).error?.issues).toMatchObject([{ message: 'Enter the 6-digit code.' }]);
});
