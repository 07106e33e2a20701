const joinUris = (...parts) => parts.map(part => part.uri ?? part).join('/');

/** A double of expo-file-system. `files` holds each file's content, by URI. */
export function createFileSystemDouble() {
  const files = new Map();
  const directories = new Set();

  class Entry {
    constructor(...parts) {
      this.uri = joinUris(...parts);
    }
    get parentDirectory() {
      return new Directory(this.uri.replace(/\/[^/]*$/, ''));
    }
    get exists() {
      return this.listContainedUris().length > 0;
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of this.listContainedUris()) {
        files.delete(uri);
        directories.delete(uri);
      }
    }
    listContainedUris() {
      return [...files.keys(), ...directories].filter(uri =>
        `${uri}/`.startsWith(`${this.uri}/`),
      );
    }
  }

  class Directory extends Entry {
    create({ intermediates, idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
      if (!this.parentDirectory.exists && !intermediates)
        throw new Error(`${this.uri} has no parent`);
      directories.add(this.uri);
    }
  }

  class File extends Entry {
    async copy(destination, { overwrite } = {}) {
      await new Promise(resolve => setTimeout(resolve));
      if (
        !this.exists ||
        !destination.parentDirectory.exists ||
        (destination.exists && !overwrite)
      ) {
        throw new Error(`Cannot copy ${this.uri} to ${destination.uri}`);
      }
      files.set(destination.uri, files.get(this.uri));
    }
  }

  const Paths = {
    document: new Directory('file:///documents'),
    cache: new Directory('file:///cache'),
    join: joinUris,
  };
  return { library: { Directory, File, Paths }, files };
}
