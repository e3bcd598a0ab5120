import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import { shareSheet } from './share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('anchors the popover at the centre of the window', async () => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 1194, height: 834, scale: 2, fontScale: 1 });

  await shareSheet.shareFile({ uri: 'file:///cache/jokes.csv', mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/jokes.csv', {
    mimeType: 'text/csv',
    anchor: { x: 597, y: 417, width: 0, height: 0 },
  });
});
