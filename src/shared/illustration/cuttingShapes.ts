import type { Method, Stage } from '../../domain/records';
import type { PlantStyle } from './plantStyles';
import { fillPath, strokePath, type Shape } from './shapes';

export function getCuttingShapes(
  method: Method,
  stage: Stage,
  style: PlantStyle,
): readonly Shape[] {
  return [
    fillPath('M64,110 H136 V180 H64 Z', method === 'water' ? '#3E9FB8' : '#4B3426'),
    strokePath('M100,136 V70', style.stem, 3),
    strokePath(`M100,136 v${stage * 4}`, '#FFFBEA', 2),
    fillPath('M100,70 C70,80 70,40 100,20 C130,40 130,80 100,70 Z', style.leaf.dark),
  ];
}
