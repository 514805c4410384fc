import type { Load } from '../model/loads';

/** The share of a step during which one of its several units moves. */
const SLIDE_SHARE = 0.6;
/** How far outside the door a block starts. */
const APPROACH_MM = 700;

/** `start` and `end` count steps on board. The unit moves `lengthMm` along x between them. */
export type UnitSlide = { start: number; end: number; lengthMm: number };

/**
 * One slide per unit, in loading order. The units of a step travel equally far, each starting
 * after the one before, so none overtakes another.
 */
export function createUnitSlides({ vehicle, steps }: Load): UnitSlide[] {
  return steps.flatMap(({ index, units, min }) => {
    const lengthMm = vehicle.innerLMm + APPROACH_MM - min.x;
    if (units.length === 1) return [{ start: index, end: index + 1, lengthMm }];
    return units.map((_, unitIndex) => {
      const start = index + ((1 - SLIDE_SHARE) * unitIndex) / (units.length - 1);
      return { start, end: start + SLIDE_SHARE, lengthMm };
    });
  });
}
