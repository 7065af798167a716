export interface ResizedImage {
  /** A temporary file, which the caller passes to `discardImage`. */
  uri: string;
  width: number;
  height: number;
}

export interface ImageResizer {
  /**
   * Creates an upright JPEG without metadata whose long edge is at most `maxEdge` pixels. Never
   * enlarges. Rejects when `uri` is not a readable image.
   */
  resizeImage(uri: string, maxEdge: number): Promise<ResizedImage>;
  /** Never rejects. */
  discardImage(image: ResizedImage): Promise<void>;
}
