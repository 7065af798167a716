import type { Shape } from '../../src/shared/illustration/shapes';

function serializeShape(shape: Shape): string {
  const attributes = Object.entries(shape).map(
    ([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
  );
  return `<path ${attributes.join(' ')}/>`;
}

/** Returns an SVG group that matches how `CuttingIllustration` renders `shapes`. */
export function serializeShapes(shapes: readonly Shape[]): string {
  return `<g stroke-linecap="round" stroke-linejoin="round">${shapes.map(serializeShape).join('')}</g>`;
}
