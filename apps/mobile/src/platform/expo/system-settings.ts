import { Appearance, Linking } from 'react-native';

import type { SystemSettings } from '../services';

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
};
