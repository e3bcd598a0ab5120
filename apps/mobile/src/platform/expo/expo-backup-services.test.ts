import { expoBackupServices } from './expo-backup-services';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));

it.each([
  ['PUT', 'gzip'],
  ['POST', undefined],
])('sends the string body of a %s with the Content-Encoding %s', async (method, expectedEncoding) => {
  const adapter = jest.fn().mockResolvedValue({ status: 200 });

  await expoBackupServices.httpClient.request({ method, url: '/', data: {}, headers: { 'If-Match': '*' }, adapter });

  const [{ headers, data }] = adapter.mock.lastCall;
  expect([headers['Content-Encoding'], data]).toEqual([expectedEncoding, '{}']);
});
