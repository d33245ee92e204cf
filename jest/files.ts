// Stand-ins for expo-file-system, expo-print, expo-sharing and expo-document-picker. Each refusal
// is one that their Swift or Kotlin makes.

export const phone = {
  reset() {
    Object.assign(this, { files: new Map(), folders: new Set(), shared: [], printed: [] });
    Object.assign(this, { chosen: null, printError: null });
  },
};
phone.reset();

export const Paths = { cache: { uri: 'file:///cache' } };
const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get exists() {
    return phone.folders.has(this.uri);
  }

  static async pickDirectoryAsync() {
    if (!phone.chosen) throw Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' });
    phone.folders.add(phone.chosen.name);
    return new Directory(phone.chosen.name);
  }

  createFile = (name) => new File(this, name);

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    phone.folders.add(this.uri);
  }

  delete() {
    if (!phone.folders.delete(this.uri)) throw new Error('It does not exist');
    for (const uri of phone.files.keys()) if (uri.startsWith(this.uri)) phone.files.delete(uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get size() {
    return phone.files.get(this.uri).length;
  }

  arrayBuffer = async () => Uint8Array.from(phone.files.get(this.uri)).buffer;
  delete = () => void phone.files.delete(this.uri);

  write(content) {
    if (!phone.folders.has(this.uri.replace(/\/[^/]*$/, ''))) throw new Error('No such folder');
    phone.files.set(this.uri, Buffer.from(content));
  }

  async move(target, { overwrite } = {}) {
    if (phone.files.has(target.uri) && !overwrite) throw new Error('Destination already exists');
    target.write(phone.files.get(this.uri));
    this.delete();
  }
}

export async function printAsync(options) {
  if (phone.printError) throw Object.assign(new Error(), { code: phone.printError });
  phone.printed.push(options);
}

export async function printToFileAsync(options) {
  phone.printed.push(options);
  phone.files.set('file:///cache/Print/1.pdf', Buffer.from('%PDF'));
  return { uri: 'file:///cache/Print/1.pdf' };
}

export async function shareAsync(uri, { mimeType }) {
  phone.shared.push({
    name: uri.split('/').at(-1),
    mimeType,
    text: phone.files.get(uri).toString(),
  });
}

/** `phone.chosen` is a file, or several. They are the player's own, and stay in `phone.files`. */
export async function getDocumentAsync({ multiple, copyToCacheDirectory = true } = {}) {
  if (!phone.chosen) return { canceled: true, assets: null };
  const assets = [phone.chosen]
    .flat()
    .slice(0, multiple ? Infinity : 1)
    .map(({ name, content }) => {
      const uri = `${copyToCacheDirectory ? Paths.cache.uri : 'content://documents'}/${name}`;
      phone.files.set(uri, Buffer.from(content));
      return { name, uri };
    });
  return { canceled: false, assets };
}
