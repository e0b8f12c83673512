import { ApiError } from '../errors/ApiError';

const STATUSES = {
  unreadable_map_file: 422,
  coordinate_system_missing: 422,
  coordinate_system_unusable: 422,
  unknown_column: 422,
  map_file_too_large: 413,
  too_many_vertices: 413,
};

/** A fault of the user's file, with a message meant for them. */
export class MapFileError extends ApiError {
  constructor(code: keyof typeof STATUSES, message: string) {
    super(STATUSES[code], code, message);
  }
}

export function unreadable(message: string): MapFileError {
  return new MapFileError('unreadable_map_file', message);
}
