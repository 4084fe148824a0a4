// The parts of expo-file-system that the app uses, in memory.

/** Bytes by URI; a folder holds null. */
export const disk = new Map();

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').pop();
  }
  get exists() {
    return disk.has(this.uri);
  }
  info() {
    return { modificationTime: Date.now() };
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of disk.keys()) if (uri === this.uri || uri.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
    disk.set(this.uri, null);
  }
  list() {
    return [...disk.keys()].filter((uri) => parentOf(uri) === this.uri).map((uri) => new File(uri));
  }
}

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

export class File extends Entry {
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  get contentUri() {
    return this.uri.replace('file://', 'content://app');
  }
  create({ intermediates } = {}) {
    if (intermediates) disk.set(parentOf(this.uri), null);
    this.write(new Uint8Array());
  }
  write(bytes) {
    if (!disk.has(parentOf(this.uri))) throw new Error(`No folder for ${this.uri}`);
    disk.set(this.uri, bytes);
  }
  bytes = async () => disk.get(this.uri);
  async copy(target) {
    (target instanceof Directory ? new File(target, this.name) : target).write(await this.bytes());
  }
  async move(target) {
    await this.copy(target);
    this.delete();
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
