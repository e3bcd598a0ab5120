import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server on loopback for one test. It refuses messages while `isAvailable` is false. */
export async function startSmtpServer() {
  const inbox = { url: '', isAvailable: true, messages: [] as { recipient: string; source: string }[] };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_address, _session, callback) => callback(inbox.isAvailable ? null : new Error('Unavailable')),
    onData: async (stream, session, callback) => {
      const source = await text(stream);
      inbox.messages.push({ recipient: session.envelope.rcptTo[0].address, source });
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));

  inbox.url = `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`;
  return inbox;
}
