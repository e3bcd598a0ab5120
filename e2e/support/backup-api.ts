import { randomBytes } from 'node:crypto';

import { expect, type APIRequestContext } from '@playwright/test';

import { API_PATH } from './preview-server';

interface InboxMessage {
  id: string;
  subject: string;
  to: { address: string }[];
}

/** Tests share one server, so each needs an account of its own. */
export function createUniqueEmail() {
  return `comic-${randomBytes(4).toString('hex')}@example.com`;
}

async function findMessage(email: string) {
  const response = await fetch(`${process.env.INBOX_URL}/api/email`);
  const messages: InboxMessage[] = await response.json();
  return messages.findLast((message) => message.to[0].address === email);
}

/** Waits for a code mailed to `email`, and deletes its message so that the next call waits for a new one. */
export async function readSignInCode(email: string) {
  await expect.poll(() => findMessage(email), `a message to ${email}`).toBeDefined();
  const { id, subject } = (await findMessage(email))!;
  await fetch(`${process.env.INBOX_URL}/api/email/${id}`, { method: 'DELETE' });
  return subject.match(/\d{6}/)![0];
}

/** Returns a bearer token, as another device would get one. */
export async function signInThroughApi(request: APIRequestContext, email: string): Promise<string> {
  await request.post(`${API_PATH}/auth/request-code`, { data: { email }, failOnStatusCode: true });
  const code = await readSignInCode(email);
  const response = await request.post(`${API_PATH}/auth/verify`, { data: { email, code }, failOnStatusCode: true });
  return (await response.json()).token;
}
