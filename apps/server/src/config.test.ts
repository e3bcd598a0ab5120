import { expect, it } from 'vitest';

import { parseConfig } from './config';
import { buildEnvironment } from '../test/builders';

it('defaults to loopback, with no trusted proxy or browser origin', () => {
  expect(parseConfig(buildEnvironment())).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: [],
    CORS_ORIGIN: [],
  });
});

it('treats an empty variable as unset', () => {
  expect(parseConfig(buildEnvironment({ PORT: '' })).PORT).toBe(3000);
});

it('splits a list at commas', () => {
  const config = parseConfig(buildEnvironment({ TRUST_PROXY: 'loopback, 10.0.0.0/8' }));

  expect(config.TRUST_PROXY).toEqual(['loopback', '10.0.0.0/8']);
});

it('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    'DATABASE_URL is required; SMTP_URL is required; MAIL_FROM is required; AUTH_SECRET is required',
  );
});

it.each([
  ['DATABASE_URL', 'mysql://user:password@host/setlight', 'must be a postgres:// URL'],
  ['SMTP_URL', 'mail.example.com:587', 'must be an smtp:// or smtps:// URL'],
  ['MAIL_FROM', 'Setlight', 'must be "user@example.com" or "Name <user@example.com>"'],
  ['AUTH_SECRET', 'password', 'must have at least 32 characters'],
  ['PORT', 'http', 'must be an integer from 0 to 65535'],
  ['PORT', '65536', 'must be an integer from 0 to 65535'],
  ['TRUST_PROXY', 'true', 'must list IP addresses, CIDR ranges, "loopback" or "uniquelocal"'],
  ['CORS_ORIGIN', 'https://example.org/app', 'must list origins such as https://example.com, with no path'],
])('refuses %s=%s without quoting the value', (name, value, expected) => {
  expect(() => parseConfig(buildEnvironment({ [name]: value }))).toThrow(
    new Error(`Invalid configuration: ${name} ${expected}`),
  );
});
