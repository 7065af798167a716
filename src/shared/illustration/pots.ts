import { COLORS } from './colors';
import { transformPath, type Transform } from './geometry';
import { fillPath, type Shape } from './shapes';

// The origin is the centre of the pot's base.
const BODY_PATH = 'M-35,-50 L35,-50 L27.5,-5 Q26.6,0 21,0 L-21,0 Q-26.6,0 -27.5,-5 Z';
const RIM_PATH =
  'M-35,-62 L35,-62 Q39,-62 39,-58 L39,-53 Q39,-49 35,-49 L-35,-49 Q-39,-49 -39,-53 ' +
  'L-39,-58 Q-39,-62 -35,-62 Z';
const SHADE_PATH = 'M-34.8,-49 L34.8,-49 L27.5,-5 Q26.6,0 21,0 L12,0 Q21,-20 23,-45 L-34.2,-45 Z';

export function createPotShapes(transform: Transform, color: string): Shape[] {
  return [
    fillPath(transformPath(`${BODY_PATH} ${RIM_PATH}`, transform), color),
    fillPath(transformPath(SHADE_PATH, transform), COLORS.shadow, 0.14),
    fillPath(transformPath(RIM_PATH, transform), COLORS.highlight, 0.16),
  ];
}
