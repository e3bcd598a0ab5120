import { tapControl } from '../support/controls';
import { composeExportMail } from '../support/export';
import { defineScene } from '../support/scenes';

const TYPICAL_URL = '/settings/export?sample=typical';

defineScene('export', { url: TYPICAL_URL });
defineScene('export-extreme', { url: '/settings/export?sample=extreme' });
defineScene('export-empty', { url: '/settings/export' });
defineScene('export-invalid-address', { url: TYPICAL_URL, arrange: (page) => composeExportMail(page, 'me@') });
defineScene('export-no-mail', {
  url: `${TYPICAL_URL}&mail=none`,
  arrange: (page) => composeExportMail(page, 'me@example.com'),
});
defineScene('export-set-list', {
  url: '/set-lists?sample=typical',
  arrange: async (page) => {
    await tapControl(page, /^Club ten/);
    await tapControl(page, 'Share set list');
  },
});
