export type ArchiveParamList = {
  /** `query` opens the Archive's search with that text. */
  Archive: { query: string } | undefined;
};
