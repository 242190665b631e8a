import * as v from 'valibot';

const SCENARIO_NAMES = [
  'default',
  'limited',
  'denied',
  'empty',
  'offline',
  'cloud',
  'slow',
  'partial-delete',
  'listing-error',
  'read-error',
  'disk-full',
  'large',
] as const;

const parametersSchema = v.object({
  scenario: v.optional(v.picklist(SCENARIO_NAMES), 'default'),
  count: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number))),
  // Expo's dev server answers a URL that has a `platform` parameter with a manifest instead of the page.
  os: v.optional(v.picklist(['ios', 'android']), 'ios'),
  locale: v.optional(v.string(), 'en-US'),
  fontScale: v.optional(v.pipe(v.string(), v.decimal(), v.transform(Number))),
  access: v.optional(v.picklist(['full', 'restricted'])),
  reset: v.optional(v.string()),
});

const optionsSchema = v.pipe(
  parametersSchema,
  v.transform(({ os, ...parameters }) => ({ ...parameters, platform: os })),
);

export type DevOptions = v.InferOutput<typeof optionsSchema>;
export type ScenarioName = DevOptions['scenario'];

export function parseOptions(queryString: string): DevOptions {
  const result = v.safeParse(optionsSchema, Object.fromEntries(new URLSearchParams(queryString)));
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error(`URL parameter "${v.getDotPath(issue)}": ${issue.message}`);
}
