/** One SVG path. The keys are props of react-native-svg's `Path`. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  fillOpacity?: number;
  strokeOpacity?: number;
}

export function fillPath(d: string, color: string, opacity = 1): Shape {
  return { d, fill: color, fillOpacity: opacity };
}

export function strokePath(d: string, color: string, width: number, opacity = 1): Shape {
  return { d, fill: 'none', stroke: color, strokeWidth: width, strokeOpacity: opacity };
}
