/** The phone's disk, under the fakes of expo-file-system and AsyncStorage. */
class Disk {
  files = new Map<string, Uint8Array>();
  folders = new Set<string>();
  values = new Map<string, string>();
  /** Writes fail part-way. Reading, renaming and deleting still work. */
  full = false;
  /** Reading a value or a file whose name matches fails. */
  unreadable: RegExp | null = null;
  private container = 1;

  constructor() {
    this.reset();
  }

  get documentUri(): string {
    return `file:///containers/${this.container}/Documents`;
  }

  get cacheUri(): string {
    return `file:///containers/${this.container}/Caches`;
  }

  reset(): void {
    this.files.clear();
    this.values.clear();
    this.folders = new Set([this.documentUri, this.cacheUri]);
    this.full = false;
    this.unreadable = null;
  }

  makeFolders(uri: string): void {
    for (let at = uri; at.length > 'file:///'.length; at = parentOf(at)) {
      this.folders.add(at);
    }
  }

  /** Puts a file in the system's cache, as a picker or the camera does, and gives its URI. */
  putInCache(name: string, content: Uint8Array | string): string {
    const uri = `${this.cacheUri}/${name}`;
    this.makeFolders(parentOf(uri));
    this.files.set(uri, Buffer.from(content));
    return uri;
  }

  read(uri: string): Buffer {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`No such file: ${uri}`);
    if (this.unreadable?.test(uri)) throw new Error(`Cannot read ${uri}`);
    return Buffer.from(bytes);
  }

  write(uri: string, bytes: Uint8Array, at = 0): void {
    if (!this.folders.has(parentOf(uri))) {
      throw new Error(`No such folder: ${parentOf(uri)}`);
    }
    const before = this.files.get(uri)?.subarray(0, at) ?? new Uint8Array();
    const written = this.full ? bytes.subarray(0, bytes.length >> 1) : bytes;
    this.files.set(uri, Buffer.concat([before, written]));
    if (this.full) throw new Error('ENOSPC (No space left on device)');
  }

  /** Paths of the app's own files, relative to the document folder. */
  documents(): string[] {
    const prefix = `${this.documentUri}/`;
    return [...this.files.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => uri.slice(prefix.length));
  }

  emptyCache(): void {
    for (const uri of this.files.keys()) {
      if (uri.startsWith(this.cacheUri)) this.files.delete(uri);
    }
  }

  /** iOS gives the app a new folder at each update. */
  moveContainer(): void {
    const from = `/containers/${this.container}`;
    const to = `/containers/${++this.container}`;
    const moved = (uri: string): string => uri.replace(from, to);
    this.files = new Map(
      [...this.files].map(([uri, bytes]) => [moved(uri), bytes]),
    );
    this.folders = new Set([...this.folders].map(moved));
  }
}

export function parentOf(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

export const disk = new Disk();
