import * as z from 'zod';

const MIN_AUTH_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

const commaSeparatedSchema = z.string().transform((value) => value.split(',').map((item) => item.trim()));

const proxyAddressSchema = z.union(
  [z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses, CIDR ranges, "loopback" or "uniquelocal"',
);

const originSchema = z
  .string()
  .refine(
    (value) => URL.canParse(value) && new URL(value).origin === value,
    'must list origins such as https://example.com, with no path',
  );

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/[^\s<>@]+@[^\s<>@]+>?$/, 'must be "user@example.com" or "Name <user@example.com>"'),
  AUTH_SECRET: z.string().min(MIN_AUTH_SECRET_LENGTH, `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(`must be an integer from 0 to ${MAX_PORT}`).int().min(0).max(MAX_PORT).default(3000),
  TRUST_PROXY: commaSeparatedSchema.pipe(z.array(proxyAddressSchema)).default([]),
  CORS_ORIGIN: commaSeparatedSchema.pipe(z.array(originSchema)).default([]),
});

export type Config = z.infer<typeof configSchema>;

/** An empty variable counts as unset. The error omits the values, which may hold passwords. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;

  const messages = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in variables ? `${name} ${issue.message}` : `${name} is required`;
  });
  throw new Error(`Invalid configuration: ${[...new Set(messages)].join('; ')}`);
}
