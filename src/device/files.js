import { Directory, File, Paths } from 'expo-file-system';

// Named afresh each time, since iOS moves the documents folder when the app is updated.
const folder = () => new Directory(Paths.document, 'queued-photos');
const fileOf = (name) => new File(folder(), name);

/** Photos that wait to be uploaded, by relative name. */
export const files = {
  async keep(uri, name) {
    folder().create({ idempotent: true });
    await new File(uri).copy(fileOf(name));
  },

  uriOf: async (name) => fileOf(name).uri,

  /** A part for a form, or null when the file is gone. */
  uploadable: async (name) => (fileOf(name).exists ? { uri: fileOf(name).uri, name, type: 'image/jpeg' } : null),

  async remove(name) {
    if (fileOf(name).exists) fileOf(name).delete();
  },
};
