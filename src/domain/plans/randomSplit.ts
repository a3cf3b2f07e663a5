import {randomLcg} from 'd3-random';
import {clamp, random, sortBy, times} from 'lodash-es';
import {type Amount, fromCents, MAX_AMOUNT} from '../money';

const MAX_UNITS = Math.floor(Number(MAX_AMOUNT));
const MAX_SEED = 2 ** 31 - 1;

export function createSeed(): number {
  return random(1, MAX_SEED);
}

/**
 * The nearest target that splits into whole units within 0.5–1.5 of the mean.
 * Below a mean of 4/3 every slot must be one unit, so only `slotCount` works.
 */
export function findNearestRandomTarget(
  target: Amount,
  slotCount: number,
): Amount {
  const units = Number(target);
  const variedUnits = clamp(
    Math.round(units),
    Math.ceil((slotCount * 4) / 3),
    MAX_UNITS,
  );
  const isVariedNearer =
    Math.abs(variedUnits - units) <= Math.abs(slotCount - units);
  return fromCents((isVariedNearer ? variedUnits : slotCount) * 100);
}

/** `target` must be its own `findNearestRandomTarget`. */
export function splitRandomly(
  target: Amount,
  slotCount: number,
  seed: number,
): Amount[] {
  // Seeded, so that the preview and the saved plan have the same amounts.
  const getRandom = randomLcg(seed);
  let remainingUnits = Number(target);
  const minUnits = Math.ceil(remainingUnits / (2 * slotCount));
  const maxUnits = Math.floor((3 * remainingUnits) / (2 * slotCount));
  const amounts = times(slotCount, index => {
    const laterCount = slotCount - index - 1;
    const lowerBound = Math.max(
      minUnits,
      remainingUnits - laterCount * maxUnits,
    );
    const upperBound = Math.min(
      maxUnits,
      remainingUnits - laterCount * minUnits,
    );
    const units =
      lowerBound + Math.floor(getRandom() * (upperBound - lowerBound + 1));
    remainingUnits -= units;
    return fromCents(units * 100);
  });
  // The last draws are the most constrained; shuffling spreads them out.
  return sortBy(amounts, getRandom);
}
