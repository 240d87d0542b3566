const TAIL_PROBABILITY = 0.025;
const NORMAL_QUANTILE = 1.96;
/** Convergence is quadratic, so the step that corrects a residual this small leaves its square. */
const RESIDUAL_TOLERANCE = 3e-4;
const TERM_TOLERANCE = 1e-9;

const logFactorials = [0];

function getLogFactorial(value: number): number {
  for (let next = logFactorials.length; next <= value; next++) {
    logFactorials.push((logFactorials[next - 1] ?? 0) + Math.log(next));
  }
  return logFactorials[value] ?? 0;
}

/** The Wilson score limit, which is close enough for about three Newton steps. */
function estimateLowerLimit(count: number, total: number): number {
  const zSquared = NORMAL_QUANTILE ** 2;
  const margin = NORMAL_QUANTILE * Math.sqrt((count * (total - count)) / total + zSquared / 4);
  return (count + zSquared / 2 - margin) / (total + zSquared);
}

/** P(X ≥ count) ÷ P(X = count). The terms fall quickly while `probability` < count ÷ total. */
function getTailRatio(count: number, total: number, probability: number): number {
  const odds = probability / (1 - probability);
  let sum = 1;
  let term = 1;
  for (let outcome = count; term > TERM_TOLERANCE; outcome++) {
    term *= (odds * (total - outcome)) / (outcome + 1);
    sum += term;
  }
  return sum;
}

/**
 * The lower Clopper-Pearson 95% limit: the probability p at which P(X ≥ count) is 2.5%, for
 * X ~ Binomial(total, p). Requires integers with 0 ≤ count ≤ total.
 *
 * Newton's method runs on ln P(X ≥ count) as a function of ln p. That function is concave, so the
 * iteration always converges, and its slope is count ÷ tail ratio. A general beta quantile gives
 * the same value, but without a JIT it is too slow for the CSV of thousands of cases.
 */
export function getLowerBinomialLimit(count: number, total: number): number {
  if (count === 0) return 0;
  const logCoefficient =
    getLogFactorial(total) - getLogFactorial(count) - getLogFactorial(total - count);
  let probability = estimateLowerLimit(count, total);
  let residual = Infinity;
  while (Math.abs(residual) > RESIDUAL_TOLERANCE) {
    const tailRatio = getTailRatio(count, total, probability);
    const logMass =
      logCoefficient + count * Math.log(probability) + (total - count) * Math.log1p(-probability);
    residual = Math.log(TAIL_PROBABILITY / tailRatio) - logMass;
    probability *= Math.exp((residual * tailRatio) / count);
  }
  return probability;
}
