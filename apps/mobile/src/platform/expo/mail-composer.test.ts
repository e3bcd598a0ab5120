import { composeAsync } from 'expo-mail-composer';

import { mailComposer } from './mail-composer';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(async () => ({ status: 'sent' })) }));

const draft = { recipient: 'me@example.com', subject: 'Bits', body: '', attachmentUris: ['file:///cache/a.txt'] };

it('withholds the status, which Android reports as sent even after a cancel', async () => {
  await expect(mailComposer.composeMail(draft)).resolves.toBeUndefined();
});

it('rejects on a device with no mail account', async () => {
  jest.mocked(composeAsync).mockRejectedValueOnce(new Error('Mail services are not available'));

  await expect(mailComposer.composeMail(draft)).rejects.toThrow('Mail services are not available');
});
