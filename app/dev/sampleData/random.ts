/** The constants of the Park–Miller generator. Their product stays below 2^53. */
const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

export interface Random {
  /** Returns true with `probability`, from 0 to 1. */
  drawBoolean(probability: number): boolean;
  /** Both limits are inclusive. */
  drawInteger(minimum: number, maximum: number): number;
  /** Returns a value between `-amplitude` and `amplitude`, most often near 0. */
  drawNoise(amplitude: number): number;
}

/** The same positive integer `seed` yields the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;

  function drawFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    drawBoolean: (probability) => drawFraction() < probability,
    drawInteger: (minimum, maximum) =>
      minimum + Math.floor(drawFraction() * (maximum - minimum + 1)),
    drawNoise: (amplitude) => (drawFraction() - drawFraction()) * amplitude,
  };
}
