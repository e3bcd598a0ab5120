import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@setlight/schema';
import dayjs from 'dayjs';
import clamp from 'lodash/clamp';

const RESEND_DELAY_SEC = 30;
const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Returns the code in typed or pasted `text`, which may be a whole sentence of the e-mail. */
export function extractCodeDigits(text: string): string {
  return CODE_PATTERN.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export function isCodeExpired(requestedAt: string): boolean {
  return dayjs().diff(requestedAt, 'minute') >= SIGN_IN_CODE_LIFETIME_MINUTES;
}

/** The time until another code may be requested. */
export function getResendDelaySec(requestedAt: string, nowMs: number): number {
  return clamp(RESEND_DELAY_SEC - dayjs(nowMs).diff(requestedAt, 'second'), 0, RESEND_DELAY_SEC);
}
