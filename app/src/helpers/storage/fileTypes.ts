export interface StoredFile {
  /** Within its folder. */
  name: string;
  size: number;
}

/** A file of ours, by its `path`, or one that a picker gave, by its `uri`. */
export type UploadFile = { name: string; type: string } & (
  { path: string } | { uri: string }
);
