import { Platform } from 'react-native';
import { disk, parentOf } from './device/disk';

// Read now: `Platform` loads lazily, which Jest refuses once a file's tests are over.
const isAndroid = Platform.OS === 'android';

type Part = string | Entry;

abstract class Entry {
  protected at: string;

  constructor(...parts: Part[]) {
    this.at = parts
      .map((part) => (typeof part === 'string' ? part : part.at))
      .map((part) => part.replace(/\/$/, ''))
      .join('/');
    // The library does not escape these, and `java.net.URI` refuses them.
    if (isAndroid && /[[\]^|]/.test(this.at))
      throw new Error(`Illegal character in path: ${this.at}`);
  }

  get name(): string {
    return this.at.slice(this.at.lastIndexOf('/') + 1);
  }

  get parentDirectory(): Directory {
    return new Directory(parentOf(this.at));
  }
}

export class Directory extends Entry {
  get uri(): string {
    return `${this.at}/`;
  }

  get exists(): boolean {
    return disk.folders.has(this.at);
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
    if (!intermediates && !this.parentDirectory.exists) {
      throw new Error(`No folder above ${this.uri}`);
    }
    disk.makeFolders(this.at);
  }

  delete(): void {
    if (!disk.folders.delete(this.at)) throw new Error(`No ${this.uri}`);
    for (const entries of [disk.files, disk.folders]) {
      for (const uri of entries.keys()) {
        if (uri.startsWith(this.uri)) entries.delete(uri);
      }
    }
  }

  list(): (File | Directory)[] {
    if (!this.exists) throw new Error(`No ${this.uri}`);
    const inside = (uris: Iterable<string>): string[] =>
      [...uris].filter((uri) => parentOf(uri) === this.at);
    return [
      ...inside(disk.folders).map((uri) => new Directory(uri)),
      ...inside(disk.files.keys()).map((uri) => new File(uri)),
    ];
  }
}

export class File extends Entry {
  get uri(): string {
    return this.at;
  }

  get exists(): boolean {
    return disk.files.has(this.at);
  }

  get size(): number {
    return disk.files.get(this.at)?.length ?? 0;
  }

  create({ intermediates = false, overwrite = false } = {}): void {
    if (this.exists && !overwrite) throw new Error(`${this.uri} exists`);
    if (intermediates) disk.makeFolders(parentOf(this.at));
    disk.write(this.at, new Uint8Array());
  }

  write(content: string | Uint8Array, { append = false } = {}): void {
    try {
      disk.write(this.at, Buffer.from(content), append ? this.size : 0);
    } catch (error) {
      // Android does not look at how many bytes its one system call wrote.
      const isShort = disk.full && this.size > 0 && typeof content !== 'string';
      if (!isShort || !isAndroid) throw error;
    }
  }

  async text(): Promise<string> {
    return disk.read(this.at).toString();
  }

  async bytes(): Promise<Uint8Array> {
    return new Uint8Array(disk.read(this.at));
  }

  open() {
    const uri = this.at;
    disk.read(uri);
    return {
      offset: 0,
      size: this.size,
      writeBytes(bytes: Uint8Array): void {
        disk.write(uri, bytes, this.offset);
        this.offset += bytes.length;
      },
      readBytes(length: number): Uint8Array {
        const start = this.offset;
        const bytes = disk.read(uri).subarray(start, start + length);
        this.offset += bytes.length;
        return new Uint8Array(bytes);
      },
      close(): void {},
    };
  }

  delete(): void {
    if (!disk.files.delete(this.at)) throw new Error(`No ${this.uri}`);
  }

  copySync(to: File | Directory, options?: { overwrite?: boolean }): void {
    disk.write(this.clearWayTo(to, options), disk.read(this.at));
  }

  async copy(to: File | Directory, options?: { overwrite?: boolean }) {
    this.copySync(to, options);
  }

  moveSync(to: File | Directory, options?: { overwrite?: boolean }): void {
    const uri = this.clearWayTo(to, options);
    const bytes = disk.files.get(this.at);
    if (!bytes) throw new Error(`No ${this.uri}`);
    disk.files.set(uri, bytes);
    disk.files.delete(this.at);
    this.at = uri;
  }

  async move(to: File | Directory, options?: { overwrite?: boolean }) {
    this.moveSync(to, options);
  }

  /** Both platforms delete the target first, even when the source is missing. */
  private clearWayTo(to: File | Directory, { overwrite = false } = {}): string {
    const target = to instanceof Directory ? new File(to, this.name) : to;
    if (!target.parentDirectory.exists) throw new Error('No such folder');
    if (target.exists && !overwrite) throw new Error(`${target.uri} exists`);
    disk.files.delete(target.uri);
    return target.uri;
  }
}

export const Paths = {
  get document(): Directory {
    return new Directory(disk.documentUri);
  },
  get cache(): Directory {
    return new Directory(disk.cacheUri);
  },
  get availableDiskSpace(): number {
    return disk.full ? 0 : 8 * 1024 ** 3;
  },
};
