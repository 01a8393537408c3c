import path from 'node:path';
import * as z from 'zod';

const text = z.string().optional();
const address = (protocol, example) => z.url({ protocol, error: `must be an address such as ${example}` }).optional();
const webAddress = address(/^https?$/, 'https://parking.example.com');

const schema = z
  .object({
    PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(3001),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z
      .string()
      .regex(/^(postgres(ql)?:\/\/|:memory:$)/, 'must start with postgres://')
      .optional(),
    SETUP_TOKEN: text,
    PUBLIC_URL: webAddress,
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com:465'),
    MAIL_FROM: z.email().optional(),
    TRUST_PROXY: z.coerce.number('must be a count of proxies').int().min(0).max(20).default(0),
    PARTNER_URL: webAddress,
    PAYMENT_ADAPTER: text,
    PAYMENT_WEBHOOK_SECRET: text,
    S3_URL: webAddress,
    S3_ACCESS_KEY_ID: text,
    S3_SECRET_ACCESS_KEY: text,
    S3_REGION: text,
    SENTRY_DSN: webAddress,
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .superRefine((settings, context) => {
    const needs = [
      ['PUBLIC_URL', 'SMTP_URL'],
      ['S3_URL', 'S3_ACCESS_KEY_ID'],
      ['S3_URL', 'S3_SECRET_ACCESS_KEY'],
    ];
    for (const [given, needed] of needs) {
      if (settings[given] && !settings[needed])
        context.addIssue({ code: 'custom', path: [needed], message: `is needed with ${given}` });
    }
  });

/** Validated settings from environment variables. A blank variable counts as unset. */
export function readSettings(env) {
  const { data, error } = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (error) throw new Error(error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'));
  return {
    ...data,
    DATA_DIR: path.resolve(data.DATA_DIR),
    PUBLIC_URL: data.PUBLIC_URL?.replace(/\/+$/, ''),
    isTrial: !data.PUBLIC_URL,
  };
}
