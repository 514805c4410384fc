import { AXES, computeDotProduct, VIEW, type Point, type Shape } from './shapes';

/** The camera's distance in picture widths. Nearer exaggerates the perspective. */
const CAMERA_DISTANCE_RATIO = 3.2;
/** Leaves room for strokes at the picture's edge. */
const MARGIN = 3;

function getRange(values: number[]) {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { center: (min + max) / 2, size: max - min };
}

function convertToViewSpace(point: Point): Point {
  return {
    x: computeDotProduct(point, VIEW.right),
    y: -computeDotProduct(point, VIEW.up),
    z: computeDotProduct(point, VIEW.towardCamera),
  };
}

function getRanges(outlinesByShape: Point[][][]) {
  const points = outlinesByShape.flat(2);
  const [x, y, z] = AXES.map((axis) => getRange(points.map((point) => point[axis])));
  return { x, y, z };
}

function mapPoints(outlinesByShape: Point[][][], mapPoint: (point: Point) => Point) {
  return outlinesByShape.map((outlines) => outlines.map((outline) => outline.map(mapPoint)));
}

/** SVG path data for each shape, in perspective, centered and fitted into `width` × `height`. */
export function projectShapes(shapes: Shape[], width: number, height: number): string[] {
  const viewOutlines = mapPoints(
    shapes.map((shape) => shape.outlines),
    convertToViewSpace,
  );
  const view = getRanges(viewOutlines);
  const distance = Math.max(view.x.size, view.y.size) * CAMERA_DISTANCE_RATIO;
  const flatOutlines = mapPoints(viewOutlines, ({ x, y, z }) => {
    const perspective = distance / (distance - (z - view.z.center));
    return { x: (x - view.x.center) * perspective, y: (y - view.y.center) * perspective, z: 0 };
  });
  const flat = getRanges(flatOutlines);
  const scale = Math.min((width - 2 * MARGIN) / flat.x.size, (height - 2 * MARGIN) / flat.y.size);
  const formatPoint = ({ x, y }: Point) =>
    `${(width / 2 + (x - flat.x.center) * scale).toFixed(1)} ${(height / 2 + (y - flat.y.center) * scale).toFixed(1)}`;
  return flatOutlines.map((outlines, index) =>
    outlines
      .map((outline) => `M${outline.map(formatPoint).join('L')}${shapes[index].fill ? 'Z' : ''}`)
      .join(''),
  );
}
