import { composeAsync } from 'expo-mail-composer';

import type { MailComposer } from '../sharing';

export const mailComposer: MailComposer = {
  composeMail: async ({ recipient, subject, body, attachmentUris }) => {
    await composeAsync({ recipients: [recipient], subject, body, attachments: attachmentUris });
  },
};
