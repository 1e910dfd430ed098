/** Returns fast-check's parameters. PROPERTY_RUNS and PROPERTY_SEED override the defaults. */
export function getPropertyOptions(defaultRunCount) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? 20270108),
    numRuns: Number(process.env.PROPERTY_RUNS ?? defaultRunCount),
  };
}
