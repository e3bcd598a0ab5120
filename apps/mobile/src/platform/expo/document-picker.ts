import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../files';

export const documentPicker: DocumentPicker = {
  pickDocuments: async ({ isMultiple }) => {
    const { assets } = await getDocumentAsync({ type: '*/*', multiple: isMultiple });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
    });
  },
};
