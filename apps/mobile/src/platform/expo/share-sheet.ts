import { shareAsync } from 'expo-sharing';
import { Dimensions, Share } from 'react-native';

import type { ShareSheet } from '../sharing';

export const shareSheet: ShareSheet = {
  shareFile: ({ uri, mimeType }) => {
    // On an iPad the popover opens where the app's own sheets do, in the centre.
    const { width, height } = Dimensions.get('window');
    return shareAsync(uri, { mimeType, anchor: { x: width / 2, y: height / 2, width: 0, height: 0 } });
  },
  shareText: async (text) => {
    await Share.share({ message: text });
  },
};
