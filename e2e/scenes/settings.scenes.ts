import { defineScene } from '../support/scenes';

defineScene('settings', { url: '/settings?sample=typical' });
defineScene('settings-appearance', { url: '/settings/appearance' });
defineScene('not-found', { url: '/unknown-link' });
defineScene('settings-storage', { url: '/settings/storage' });
