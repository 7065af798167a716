export interface Point {
  x: number;
  y: number;
}

export interface Transform extends Point {
  /** Clockwise, in degrees. */
  angle: number;
  scale: number;
}

const COORDINATE_PAIR = /(-?[\d.]+),(-?[\d.]+)/g;

export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;
}

function mapPoints(path: string, mapPoint: (point: Point) => Point): string {
  return path.replace(COORDINATE_PAIR, (_match, x: string, y: string) =>
    formatPoint(mapPoint({ x: Number(x), y: Number(y) })),
  );
}

export function transformPoint(point: Point, { x, y, angle, scale }: Transform): Point {
  const radians = (angle * Math.PI) / 180;
  const cosine = Math.cos(radians) * scale;
  const sine = Math.sin(radians) * scale;
  return { x: x + point.x * cosine - point.y * sine, y: y + point.x * sine + point.y * cosine };
}

/**
 * Applies `transform` to the absolute `x,y` pairs of `path`. Unlike an SVG transform attribute,
 * this lets differently transformed paths merge into one node.
 */
export function transformPath(path: string, transform: Transform): string {
  return mapPoints(path, point => transformPoint(point, transform));
}

/** Reflects `path` across the line x = 0. */
export function mirrorPath(path: string): string {
  return mapPoints(path, ({ x, y }) => ({ x: -x, y }));
}

export function createEllipsePath(center: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `A${radiusX.toFixed(1)} ${radiusY.toFixed(1)} 0 0 1`;
  const left = formatPoint({ x: center.x - radiusX, y: center.y });
  const right = formatPoint({ x: center.x + radiusX, y: center.y });
  return `M${left} ${arc} ${right} ${arc} ${left} Z`;
}

/** Returns a deterministic pseudo-random value in [-1, 1) for the pair `index`, `channel`. */
export function getNoise(index: number, channel: number): number {
  const value = Math.sin(index * 12.9898 + channel * 78.233) * 43758.5453;
  return (value - Math.floor(value)) * 2 - 1;
}
