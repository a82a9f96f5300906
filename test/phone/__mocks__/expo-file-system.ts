const files = new Map<string, Buffer>();
const folders = new Set<string>();

const CACHE = 'file:///cache';
const MOST_NAME_BYTES = 255;

/** The phone's storage, in memory. */
export const disk = {
  freeBytes: Infinity,
  /** What the folder picker answers. Null is a cancel. */
  chosenFolder: null as string | null,
  put: (uri: string, content: string | Uint8Array) => void files.set(uri, Buffer.from(content)),
  putFolder: (uri: string) => void folders.add(uri),
  text: (uri: string) => contentOf(uri).toString(),
  files: () => [...files.keys()],
  reset() {
    files.clear();
    folders.clear();
    disk.freeBytes = Infinity;
    disk.chosenFolder = 'content://documents/tree/Download';
  },
};
disk.reset();

function contentOf(uri: string): Buffer {
  const content = files.get(uri);
  if (!content) throw new Error(`ENOENT (No such file or directory): ${uri}`);
  return content;
}

/** Like a real disk, it keeps the part that fitted. */
function append(uri: string, bytes: Uint8Array) {
  const fitted = bytes.subarray(0, Math.min(bytes.length, disk.freeBytes));
  files.set(uri, Buffer.concat([contentOf(uri), fitted]));
  disk.freeBytes -= fitted.length;
  if (fitted.length < bytes.length) throw new Error('ENOSPC (No space left on device)');
}

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));

function checkNew(uri: string) {
  const name = uri.slice(parentOf(uri).length + 1);
  if (parentOf(uri) !== CACHE && !folders.has(parentOf(uri))) throw new Error(`ENOENT: ${parentOf(uri)}`);
  if (files.has(uri) || folders.has(uri))
    throw new Error('Unable to create file or directory: it already exists');
  if (/[[\]|]/.test(name)) throw new Error('Illegal character in path');
  if (Buffer.byteLength(name) > MOST_NAME_BYTES) throw new Error('ENAMETOOLONG (File name too long)');
}

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.slice(parentOf(this.uri).length + 1);
  }

  get exists() {
    return files.has(this.uri) || folders.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`Unable to delete file or directory: uri '${this.uri}' does not exist`);
    for (const entries of [files, folders]) {
      for (const uri of entries.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) entries.delete(uri);
    }
  }
}

export class File extends Entry {
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }

  async bytes() {
    return new Uint8Array(contentOf(this.uri));
  }

  create() {
    checkNew(this.uri);
    disk.put(this.uri, '');
  }

  write(content: string | Uint8Array) {
    disk.put(this.uri, '');
    append(this.uri, Buffer.from(content));
  }

  open() {
    if (!this.uri.startsWith('file:')) throw new Error(`File handle is not supported for ${this.uri}`);
    contentOf(this.uri);
    const handle = {
      offset: 0,
      readBytes: (length: number) =>
        new Uint8Array(contentOf(this.uri).subarray(handle.offset, (handle.offset += length))),
      writeBytes: (bytes: Uint8Array) => append(this.uri, bytes),
      close() {},
    };
    return handle;
  }

  rename(name: string) {
    const uri = `${parentOf(this.uri)}/${name}`;
    checkNew(uri);
    files.set(uri, contentOf(this.uri));
    files.delete(this.uri);
    this.uri = uri;
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (disk.chosenFolder) return new Directory(disk.chosenFolder);
    throw Object.assign(new Error('The file picker was cancelled by the user'), {
      code: 'ERR_PICKER_CANCELLED',
    });
  }

  create({ idempotent = false } = {}) {
    if (idempotent && this.exists) return;
    checkNew(this.uri);
    folders.add(this.uri);
  }

  createFile(name: string) {
    const file = new File(this, name);
    file.write('');
    return file;
  }

  list() {
    const inside = (uri: string) => parentOf(uri) === this.uri;
    return [
      ...[...folders].filter(inside).map((uri) => new Directory(uri)),
      ...[...files.keys()].filter(inside).map((uri) => new File(uri)),
    ];
  }
}

export const Paths = { cache: new Directory(CACHE), document: new Directory('file:///documents') };

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
