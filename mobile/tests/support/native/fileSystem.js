import { phone, requireSpace, whileAlive } from '../phone';

const TYPES = { jpg: 'image/jpeg', png: 'image/png', pdf: 'application/pdf', csv: 'text/csv' };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
}

export class Directory extends Entry {
  get exists() {
    return phone.folders.has(this.uri);
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (!this.parentDirectory.exists && !intermediates) throw new Error(`No folder for ${this.uri}`);
    if (!this.parentDirectory.exists) this.parentDirectory.create({ intermediates });
    phone.folders.add(this.uri);
  }

  list() {
    const files = [...phone.files.keys()].map((uri) => new File(uri));
    const folders = [...phone.folders].map((uri) => new Directory(uri));
    return [...files, ...folders].filter((entry) => entry.parentDirectory.uri === this.uri);
  }

  delete() {
    this.list().forEach((entry) => entry.delete());
    phone.folders.delete(this.uri);
  }
}

function contentOf(file) {
  if (!file.exists) throw new Error(`No such file: ${file.uri}`);
  return phone.files.get(file.uri);
}

export class File extends Entry {
  get exists() {
    return phone.files.has(this.uri);
  }

  get size() {
    return phone.files.get(this.uri)?.length ?? 0;
  }

  get type() {
    return TYPES[this.name.split('.').at(-1)] ?? '';
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write('');
  }

  write(content) {
    requireSpace();
    if (!this.parentDirectory.exists) throw new Error(`No folder for ${this.uri}`);
    phone.files.set(this.uri, Buffer.from(content));
  }

  textSync = () => contentOf(this).toString();

  text = whileAlive(this.textSync);

  bytes = whileAlive(() => new Uint8Array(contentOf(this)));

  delete() {
    contentOf(this);
    phone.files.delete(this.uri);
  }

  moveSync = (destination, { overwrite } = {}) => {
    const target = destination instanceof Directory ? new File(destination, this.name) : destination;
    if (target.exists && !overwrite) throw new Error(`${target.uri} already exists`);
    phone.files.set(target.uri, contentOf(this));
    phone.files.delete(this.uri);
    this.uri = target.uri;
  };

  move = whileAlive(this.moveSync);
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
