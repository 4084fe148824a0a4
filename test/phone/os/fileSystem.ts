// The parts of expo-file-system that the app uses, in memory. What throws, and when, follows its Swift and Kotlin.
const isAndroid = process.env.EXPO_OS === 'android';

const CHOSEN_FOLDER = isAndroid ? 'content://storage/tree/Backups' : 'file:///elsewhere/Backups';
const ROOTS = ['file:///documents', 'file:///cache', CHOSEN_FOLDER];

const conditions = () => ({
  /** Free bytes on the phone itself, and in the folder that the user would choose. */
  room: Infinity,
  folderRoom: Infinity,
  /** Null when the user cancels the folder picker. */
  folder: CHOSEN_FOLDER,
  /** Runs ahead of every change, and may throw to make it fail. */
  before: (_change) => undefined,
});

/** Bytes by URI; a folder holds null. */
export const disk = Object.assign(new Map(), conditions(), {
  clear() {
    Map.prototype.clear.call(disk);
    Object.assign(disk, conditions());
  },
  rename(from, to) {
    disk.set(to, disk.get(from));
    disk.delete(from);
  },
});

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));
const exists = (uri) => ROOTS.includes(uri) || disk.has(uri);

function check(holds, complaint) {
  if (!holds) throw new Error(complaint);
}

/** Adds as much as there is room for, and says whether that was all. */
function append(uri, bytes) {
  disk.before('write file');
  const volume = uri.startsWith(CHOSEN_FOLDER) ? 'folderRoom' : 'room';
  const fitting = bytes.subarray(0, Math.min(bytes.length, disk[volume]));
  disk[volume] -= fitting.length;
  disk.set(uri, new Uint8Array(Buffer.concat([disk.get(uri), fitting])));
  return fitting.length === bytes.length;
}

const NO_SPACE = isAndroid
  ? 'write failed: ENOSPC (No space left on device)'
  : 'The file couldn’t be saved because there isn’t enough space.';

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').pop();
  }
  get exists() {
    return exists(this.uri);
  }
  info() {
    return { modificationTime: Date.now() };
  }
  delete() {
    check(this.exists, `Unable to delete ${this.uri}: path does not exist`);
    disk.before('delete file');
    for (const uri of [...disk.keys()]) if (uri === this.uri || uri.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
  make(content, { intermediates, overwrite } = {}) {
    check(!this.uri.startsWith('content:'), 'create does not work with SAF content:// uris');
    check(overwrite || !this.exists, `${this.uri} already exists`);
    if (intermediates) new Directory(parentOf(this.uri)).create({ intermediates, idempotent: true });
    check(exists(parentOf(this.uri)), `No folder for ${this.uri}`);
    disk.before('create file');
    disk.set(this.uri, content);
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    check(disk.folder, `${isAndroid ? 'The file picker' : 'File picking'} was cancelled by the user`);
    return new Directory(disk.folder);
  }
  create(options) {
    if (!(options?.idempotent && this.exists)) this.make(null, options);
  }
  /** Android's storage picks another name for one that is taken. iOS refuses. */
  createFile(name) {
    let file = new File(this, name);
    if (!this.uri.startsWith('content:')) file.create();
    else {
      for (let copy = 1; file.exists; copy += 1) file = new File(this, name.replace(/\.\w+$/, ` (${copy})$&`));
      disk.set(file.uri, new Uint8Array());
    }
    return file;
  }
  list() {
    check(this.exists, `${this.uri} does not exist`);
    const inside = [...disk.keys()].filter((uri) => parentOf(uri) === this.uri);
    return inside.map((uri) => (disk.get(uri) === null ? new Directory(uri) : new File(uri)));
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export class File extends Entry {
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  get contentUri() {
    return this.uri.replace('file://', 'content://app');
  }
  create(options) {
    this.make(new Uint8Array(), options);
  }
  /** Android hands bytes to one channel write and ignores its count, so with a little room left there is no error. */
  write(content) {
    const isSilent = isAndroid && typeof content !== 'string' && disk.room > 0;
    this.create({ overwrite: true });
    check(append(this.uri, Buffer.from(content)) || isSilent, NO_SPACE);
  }
  open(mode) {
    check(this.exists, `${this.uri} does not exist`);
    const handle = {
      offset: 0,
      close: () => (mode = 'closed'),
      readBytes: (length) => {
        check(mode === FileMode.ReadOnly, 'Unable to read from a file handle');
        return disk.get(this.uri).slice(handle.offset, (handle.offset += length));
      },
      writeBytes: (bytes) => {
        check(mode === FileMode.WriteOnly, 'Unable to write to a file handle');
        check(append(this.uri, bytes), NO_SPACE);
      },
    };
    return handle;
  }
  bytesSync() {
    check(this.exists, `${this.uri} does not exist`);
    return disk.get(this.uri);
  }
  bytes = async () => this.bytesSync();
  textSync = () => Buffer.from(this.bytesSync()).toString();
  async copy(target) {
    const [bytes, copy] = [this.bytesSync(), target instanceof Directory ? new File(target, this.name) : target];
    copy.create();
    check(append(copy.uri, bytes), NO_SPACE);
  }
  async move(target) {
    const { uri } = target instanceof Directory ? new File(target, this.name) : target;
    check(this.exists && exists(parentOf(uri)) && !exists(uri), `Unable to move ${this.uri} to ${uri}`);
    disk.before('move file');
    disk.rename(this.uri, uri);
    this.uri = uri;
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
