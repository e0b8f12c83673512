// A path names an AsyncStorage key or a file; its first part decides when it is erased.

/** Kept whoever is signed in. */
export const PUBLIC_FOLDER = 'public';

/** Each holds a folder for every account. */
export const OWNED_FOLDERS = ['accounts', 'unsent'];

/** Erased when the user signs out or deletes the account. */
export function accountFolder(accountId: string): string {
  return `accounts/${accountId}`;
}

/** Queue, drafts and their photos: erased only with the account. */
export function unsentFolder(accountId: string): string {
  return `unsent/${accountId}`;
}

export function ownerFolder(accountId: string | null): string {
  return accountId === null ? PUBLIC_FOLDER : accountFolder(accountId);
}

export function unsentPhotoFolder(accountId: string): string {
  return `${unsentFolder(accountId)}/photos`;
}

export function unsentPhotoPath(accountId: string, photoId: string): string {
  return `${unsentPhotoFolder(accountId)}/${photoId}.jpg`;
}

/** Where the queue moves a photo once the server has it. */
export function keptPhotoPath(accountId: string, photoId: string): string {
  return `${accountFolder(accountId)}/photos/${photoId}.jpg`;
}
