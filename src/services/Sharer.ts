export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export type ShareResult = 'shared' | 'cancelled';

/** The system share sheet. */
export interface Sharer {
  shareFile(file: SharedFile): Promise<ShareResult>;
  shareText(text: string): Promise<ShareResult>;
}
