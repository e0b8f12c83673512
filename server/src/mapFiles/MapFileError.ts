export type MapFileFault =
  | 'unreadable_map_file'
  | 'map_file_too_large'
  | 'too_many_vertices'
  | 'coordinate_system_missing'
  | 'coordinate_system_unusable'
  | 'unknown_column';

/** A fault of the user's file, with a message meant for them. */
export class MapFileError extends Error {
  constructor(
    readonly code: MapFileFault,
    message: string,
  ) {
    super(message);
  }
}

export function unreadable(message: string): MapFileError {
  return new MapFileError('unreadable_map_file', message);
}
