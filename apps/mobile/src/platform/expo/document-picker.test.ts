import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { documentPicker } from './document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('returns no documents when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocuments({ isMultiple: true })).toEqual([]);
});

it('describes the cached copy under the original name', async () => {
  const cachedCopy = new File(Paths.cache, '3f2a.csv');
  await cachedCopy.write('Title');
  const assets = [{ name: 'My bits.csv', uri: cachedCopy.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  expect(await documentPicker.pickDocuments({ isMultiple: false })).toMatchObject([
    { name: 'My bits.csv', sizeBytes: 5 },
  ]);
});
