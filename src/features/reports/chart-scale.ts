const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** The smallest round number from `maxValue` up whose half is a round integer, for the top and middle grid lines. */
export function getAxisMaximum(maxValue: number): number {
  const half = Math.max(maxValue / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const steps = STEP_FACTORS.map((factor) => factor * magnitude).filter(
    (step) => Number.isInteger(step) && step >= half,
  );
  return 2 * Math.min(...steps);
}
