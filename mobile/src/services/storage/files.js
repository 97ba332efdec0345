// Large values. Android cannot read back an AsyncStorage value over 2 MB, and allows 6 MB in all.
import { Directory, File, Paths } from 'expo-file-system';
import { fileAt } from './fileAt';

/** Writes under another name first, so that a crash leaves the old content whole. */
async function write(name, content) {
  const draft = fileAt(`${name}.new`);
  draft.create({ intermediates: true, overwrite: true });
  draft.write(content);
  draft.moveSync(fileAt(name), { overwrite: true });
}

export const files = {
  has: async (name) => fileAt(name).exists,
  getItem: async (name) => (fileAt(name).exists ? fileAt(name).text() : null),
  getBytes: async (name) => (fileAt(name).exists ? fileAt(name).bytes() : null),
  /** The bytes of a file that a picker gave. */
  readPicked: async ({ uri }) => new File(uri).bytes(),
  /** What a FormData takes to upload it. */
  asPart: async (name, type) => ({ uri: fileAt(name).uri, name: name.split('/').pop(), type }),
  /** `content` is text or a Uint8Array. */
  setItem: write,
  async removeItem(name) {
    if (fileAt(name).exists) fileAt(name).delete();
  },
  async removeFolder(name) {
    const folder = new Directory(Paths.document, name);
    if (folder.exists) folder.delete();
  },
};
