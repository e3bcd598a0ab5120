import type { SystemSettings } from '@/platform/services';

export const browserSystemSettings: SystemSettings = {
  openAppSettings: async () => window.alert('A phone opens its settings for Setlight here.'),
  setAppearance: (appearance) => {
    document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },
};
