const DEFAULT_RUN_COUNT = 300;
const DEFAULT_SEED = 1;
/** Allows for a slow machine and for shrinking a failure. */
const TIMEOUT_MS_PER_RUN = 500;

function readInteger(variableName: string, text: string | undefined, defaultValue: number): number {
  if (!text) return defaultValue;
  if (!/^\d+$/.test(text)) throw new Error(`${variableName} must be a non-negative integer, got "${text}"`);
  return Number(text);
}

/** The parameters of `fc.assert`. `PROPERTY_RUN_COUNT` and `PROPERTY_SEED` override the quick, fixed defaults. */
export const PROPERTY_PARAMETERS = {
  numRuns: readInteger('PROPERTY_RUN_COUNT', process.env.PROPERTY_RUN_COUNT, DEFAULT_RUN_COUNT),
  seed: readInteger('PROPERTY_SEED', process.env.PROPERTY_SEED, DEFAULT_SEED),
};

export const PROPERTY_TIMEOUT_MS = Math.max(PROPERTY_PARAMETERS.numRuns, DEFAULT_RUN_COUNT) * TIMEOUT_MS_PER_RUN;
