export type RandomInteger = (min: number, max: number) => number;

/** A seeded Park–Miller generator, so that generated data is the same on every run. */
export function createRandom(seed: number): RandomInteger {
  let state = seed;
  return (min, max) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state % (max - min + 1));
  };
}
