export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `values` must not be empty. */
export function getMean(values: number[]): number {
  return getSum(values) / values.length;
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Rounds to one decimal. Returns null without values. */
export function getRoundedMean(values: number[]): number | null {
  return values.length > 0 ? roundToTenth(getMean(values)) : null;
}

/**
 * Returns the two-sided p-value for the difference between the means of two non-empty samples,
 * by the normal approximation of the permutation test.
 */
export function getMeanDifferencePValue(firstSample: number[], secondSample: number[]): number {
  const values = [...firstSample, ...secondSample];
  const mean = getMean(values);
  const variance = getSum(values.map((value) => (value - mean) ** 2)) / (values.length - 1);
  if (variance === 0) return 1;

  const standardError = Math.sqrt(variance * (1 / firstSample.length + 1 / secondSample.length));
  const zScore = Math.abs(getMean(firstSample) - getMean(secondSample)) / standardError;
  // Mills' inequality: an upper bound of both normal tails, within 15% where p is below 0.01.
  return Math.min(1, (Math.sqrt(2 / Math.PI) * Math.exp(-(zScore ** 2) / 2)) / zScore);
}

/** Returns the probability of `successCount` or more successes in `trialCount` trials. */
export function getBinomialPValue(
  successCount: number,
  trialCount: number,
  successProbability: number,
): number {
  if (successProbability >= 1) return 1;

  // Logarithms, because the first terms underflow at a few thousand trials.
  const logOdds = Math.log(successProbability / (1 - successProbability));
  let logProbability = trialCount * Math.log(1 - successProbability);
  let pValue = 0;
  for (let count = 0; count <= trialCount; count += 1) {
    if (count >= successCount) pValue += Math.exp(logProbability);
    logProbability += Math.log((trialCount - count) / (count + 1)) + logOdds;
  }
  return pValue;
}
