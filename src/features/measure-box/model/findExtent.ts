import { getQuantile, sortNumbers } from '../../../shared/collections/statistics';

/** In meters: about four times the noise of a depth sensor. */
const WINDOW_SIZE = 0.02;
/** A face that the camera sees is at least this many times denser than the inside. */
const FACE_DENSITY_RATIO = 1.25;
const TRIMMED_RATIO = 0.02;

export type Extent = { min: number; max: number };

/** The range of `values` without the outermost few. It is quick, and slightly too small. */
export function getTrimmedExtent(values: number[]): Extent {
  const sortedValues = sortNumbers(values);
  return {
    min: getQuantile(sortedValues, TRIMMED_RATIO),
    max: getQuantile(sortedValues, 1 - TRIMMED_RATIO),
  };
}

function sliceWindow(sortedValues: number[], startIndex: number, size: number): number[] {
  let endIndex = startIndex;
  while (sortedValues[endIndex] < sortedValues[startIndex] + size) endIndex++;
  return sortedValues.slice(startIndex, endIndex);
}

/** `innerDensity` is the number of values per meter away from the edges. */
function findLowerEdge(sortedValues: number[], innerDensity: number): number {
  const minWindowCount = Math.max(2, (innerDensity * WINDOW_SIZE) / 2);
  const firstInlierIndex = sortedValues.findIndex(
    (_value, index) => sliceWindow(sortedValues, index, WINDOW_SIZE).length >= minWindowCount,
  );
  const startIndex = Math.max(0, firstInlierIndex);

  // A visible face is a peak of values, with the noise on both sides of it.
  const faceValues = sliceWindow(sortedValues, startIndex, 2 * WINDOW_SIZE);
  if (faceValues.length > FACE_DENSITY_RATIO * innerDensity * 2 * WINDOW_SIZE) {
    // The inner half of the window also holds points of the adjoining faces.
    const peakCount = faceValues.length - innerDensity * WINDOW_SIZE;
    return faceValues[Math.floor(peakCount / 2)];
  }
  // At a hidden face the values just end. Noise blurs the end, but keeps their count.
  const edgeValues = sliceWindow(sortedValues, startIndex, WINDOW_SIZE);
  return edgeValues[0] + Math.max(0, WINDOW_SIZE - edgeValues.length / innerDensity);
}

/** Finds both faces of a box from its points' coordinates along one of its axes. */
export function findExtent(values: number[]): Extent {
  const { min, max } = getTrimmedExtent(values);
  const margin = (max - min) / 5;
  const innerCount = values.filter((value) => value > min + margin && value < max - margin).length;
  const innerDensity = innerCount / (max - min - 2 * margin);
  const sortedValues = sortNumbers(values);
  const mirroredValues = sortedValues.map((value) => -value).reverse();
  return {
    min: findLowerEdge(sortedValues, innerDensity),
    max: -findLowerEdge(mirroredValues, innerDensity),
  };
}
