export interface ImageSize {
  width: number;
  height: number;
}

/** Scales the size down until its long edge is `maxEdge`, and never up. */
export function scaleToFit({ width, height }: ImageSize, maxEdge: number): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
