/** Returns a seeded generator (Park-Miller) of integers from 0 to `upperBound` - 1. */
export function createRandomInteger(seed: number): (upperBound: number) => number {
  let state = seed;
  return (upperBound) => {
    state = (state * 48271) % 2147483647;
    return state % upperBound;
  };
}
