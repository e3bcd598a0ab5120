import { requestCodeBodySchema, verifyCodeBodySchema, type TokenResponse } from '@setlight/schema';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Database } from '../database/database';
import { ApiError } from '../errors';
import { createRateLimiter, enforceRateLimit, getClientKey, runRateLimited } from './rate-limits';
import { consumeSignInCode, generateSignInCode, hashSignInCode, saveSignInCode } from './sign-in-codes';
import { createToken } from './tokens';
import { upsertUser } from './users';
import type { Mailer } from '../mail/mailer';

const HOUR_SEC = 3_600;
const DAY_SEC = 86_400;

interface SignInOptions {
  database: Database;
  mailer: Mailer;
  authSecret: string;
}

export const signInRoutes: FastifyPluginAsyncZod<SignInOptions> = async (app, { database, mailer, authSecret }) => {
  const hourlyLimiter = createRateLimiter(database, { name: 'email-hourly', maxCount: 5, windowSec: HOUR_SEC });
  const dailyLimiter = createRateLimiter(database, { name: 'email-daily', maxCount: 10, windowSec: DAY_SEC });
  const requestLimiter = createRateLimiter(database, { name: 'client-request', maxCount: 60, windowSec: HOUR_SEC });
  const verifyLimiter = createRateLimiter(database, { name: 'client-verify', maxCount: 300, windowSec: HOUR_SEC });

  app.post('/auth/request-code', { schema: { body: requestCodeBodySchema } }, async (request, reply) => {
    await enforceRateLimit(requestLimiter, getClientKey(request.ip));

    const { email } = request.body;
    const code = generateSignInCode();
    const hashedCode = hashSignInCode(authSecret, email, code);
    await runRateLimited(dailyLimiter, hashedCode.emailHmac, () =>
      runRateLimited(hourlyLimiter, hashedCode.emailHmac, () => mailer.sendSignInCode(email, code)),
    );
    // Saved after delivery: an unsent code does not count against the limits, so it must not allow new guesses.
    await saveSignInCode(database, hashedCode);
    return reply.code(204).send();
  });

  app.post('/auth/verify', { schema: { body: verifyCodeBodySchema } }, async (request): Promise<TokenResponse> => {
    await enforceRateLimit(verifyLimiter, getClientKey(request.ip));

    const { email, code } = request.body;
    const isValid = await consumeSignInCode(database, hashSignInCode(authSecret, email, code));
    if (!isValid) throw new ApiError('invalid_code', 'The code is wrong, used or expired');

    const userId = await upsertUser(database, email);
    return { token: await createToken(database, userId) };
  });
};
