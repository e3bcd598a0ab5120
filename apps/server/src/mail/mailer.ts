import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@setlight/schema';
import { createTransport } from 'nodemailer';

import type { Config } from '../config';
import { ApiError } from '../errors';

// Below the app's 15 s request timeout, so that the app receives the 503.
const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendSignInCode: (email: string, code: string) => Promise<void>;
}

function buildSignInMessage(code: string): { subject: string; text: string } {
  return {
    subject: `${code} is your Setlight code`,
    text: [
      `Your Setlight sign-in code is ${code}.`,
      `Type it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

export function createMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    sendSignInCode: async (email, code) => {
      try {
        await transport.sendMail({ from: config.MAIL_FROM, to: email, ...buildSignInMessage(code) });
      } catch (error) {
        throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message', { cause: error });
      }
    },
  };
}
