import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// The inbox displays sign-in codes to anyone who can reach it.
const LOOPBACK_ADDRESS = '127.0.0.1';

interface MailInbox {
  smtpUrl: string;
  webUrl: string;
  close: () => Promise<void>;
}

/** Starts an SMTP server that keeps every message, and its web interface. `webPort` 0 selects a free port. */
export async function startMailInbox(webPort: number): Promise<MailInbox> {
  const mailDirectory = mkdtempSync(path.join(tmpdir(), 'setlight-mail-'));
  process.once('exit', () => rmSync(mailDirectory, { recursive: true, force: true }));

  // maildev has no CommonJS entry point.
  const { MailDev } = await import('maildev');
  const mailDev = new MailDev({
    ip: LOOPBACK_ADDRESS,
    smtp: 0,
    webIp: LOOPBACK_ADDRESS,
    web: webPort,
    mailDirectory,
    silent: true,
  });
  const { smtp, api } = await mailDev.start();
  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtp.getPort()}`,
    webUrl: `http://${LOOPBACK_ADDRESS}:${api?.getPort()}`,
    close: () => mailDev.stop(),
  };
}
