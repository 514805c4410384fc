import type { PlacedUnit } from './placedUnits';

/** Kilograms in each of `sectionCount` equal sections of `lengthMm`, from the front to the door. */
export function computeWeightProfile(
  units: readonly PlacedUnit[],
  lengthMm: number,
  sectionCount: number,
): number[] {
  const sectionMm = lengthMm / sectionCount;
  const weightsKg = new Array<number>(sectionCount).fill(0);
  for (const { item, min, max } of units) {
    const endIndex = Math.min(Math.ceil(max.x / sectionMm), sectionCount);
    for (let index = Math.floor(min.x / sectionMm); index < endIndex; index++) {
      const overlapMm =
        Math.min(max.x, (index + 1) * sectionMm) - Math.max(min.x, index * sectionMm);
      weightsKg[index] += (item.weightKg * overlapMm) / (max.x - min.x);
    }
  }
  return weightsKg;
}
