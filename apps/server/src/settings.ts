import * as z from "zod";

function isLoopbackUrl(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}

const requiredSchema = z.string("is required");

export const serviceUrlSchema = requiredSchema.pipe(
  z
    .url({ protocol: /^https?$/, error: "must be an https URL", abort: true })
    .refine(
      (url) => url.startsWith("https:") || isLoopbackUrl(url),
      "must use https unless its host is loopback",
    ),
);

const environmentSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65_535).default(4000),
  PUBLIC_URL: serviceUrlSchema
    .transform((url) => url.replace(/\/$/, ""))
    .pipe(z.string().refine((url) => new URL(url).pathname === "/", "must not have a path")),
  SECRET_KEY: requiredSchema.min(32, "must have at least 32 characters"),
  NETWORK_ISSUER: serviceUrlSchema,
  NETWORK_CLIENT_ID: requiredSchema,
  NETWORK_CLIENT_SECRET: requiredSchema,
  NETWORK_SCOPES: z.string().default("openid profile email phone membership offline_access"),
  NETWORK_STATUS_CLAIM: z.string().default("membership_status"),
  NETWORK_TIER_CLAIM: z.string().default("membership_tier"),
  TURN_URLS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.string().regex(/^(turns?|stun):\S+$/, "must list turn: or turns: URLs")))
    .optional(),
  TURN_SECRET: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }).optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: z.string().default("loopback"),
  SENTRY_DSN: serviceUrlSchema.optional(),
  LOG_LEVEL: z
    .enum(
      ["debug", "info", "warn", "error", "silent"],
      "must be debug, info, warn, error or silent",
    )
    .default("info"),
});

const settingsSchema = environmentSchema.superRefine(
  (settings, context) => {
    function requireSetting(name: keyof typeof settings, condition: string): void {
      if (!settings[name])
        context.addIssue({ code: "custom", path: [name], message: `is required ${condition}` });
    }
    if (settings.TURN_URLS) requireSetting("TURN_SECRET", "when TURN_URLS is set");
    else if (!isLoopbackUrl(settings.PUBLIC_URL)) {
      requireSetting("TURN_URLS", "unless PUBLIC_URL is loopback");
      requireSetting("TURN_SECRET", "unless PUBLIC_URL is loopback");
    }
    if (settings.SMTP_URL) requireSetting("MAIL_FROM", "when SMTP_URL is set");
  },
  { when: ({ issues }) => issues.length === 0 },
);

export type Settings = z.infer<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

function parseEnvironment<Result>(schema: z.ZodType<Result>, environment: Environment): Result {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join("; "),
  );
}

/** Throws an error that names every wrong or missing setting, without its value. */
export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function parseSetting(
  name: "DATABASE_URL" | "SECRET_KEY",
  environment: Environment,
): string {
  const schema = z.object({ [name]: environmentSchema.shape[name] });
  return parseEnvironment(schema, environment)[name] ?? "";
}
