import { readReleaseUrls } from '../release-urls';

const VALID_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://backup.example.com',
  EXPO_PUBLIC_SOURCE_URL: 'https://example.com/setlight',
};

it('accepts HTTPS addresses', () => {
  expect(readReleaseUrls(VALID_ENVIRONMENT)).toEqual(['https://backup.example.com', 'https://example.com/setlight']);
});

it.each([
  ['EXPO_PUBLIC_API_URL', undefined],
  ['EXPO_PUBLIC_API_URL', 'http://backup.example.com'],
  ['EXPO_PUBLIC_SOURCE_URL', undefined],
  ['EXPO_PUBLIC_SOURCE_URL', 'example.com/setlight'],
])('names %s when its value is %s', (name, value) => {
  expect(() => readReleaseUrls({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(`${name} must be an https:// URL`);
});
