import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// expo-print's own page is US Letter, and Android's text follows the phone's font size unless a zoom is given.
const A4 = { width: 595, height: 842, textZoom: 100 };

const folder = () => new Directory(Paths.cache, 'documents');

function clear() {
  // The two libraries leave their own copies of what was printed or picked.
  const copies = ['Print', 'DocumentPicker'].map((name) => new Directory(Paths.cache, name));
  for (const cached of [folder(), ...copies]) if (cached.exists) cached.delete();
}

function freshFile(name) {
  folder().create({ idempotent: true });
  const file = new File(folder(), name.replace(/[\\/:*?"<>|%#]/g, '-'));
  if (file.exists) file.delete();
  return file;
}

export const documents = {
  /** Opens the system's print preview. */
  print: async ({ html }) => printAsync({ uri: (await printToFileAsync({ html, ...A4 })).uri }).catch(ignoreDismissal),

  async sharePdf({ html, name }) {
    const file = freshFile(`${name}.pdf`);
    await new File((await printToFileAsync({ html, ...A4 })).uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async share({ bytes, name, type }) {
    const file = freshFile(name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: type });
  },

  /** `{name, size, part}` of a file that the user chooses, where `part` goes into a form. Null if they choose none. */
  async pick() {
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    return {
      name: asset.name,
      size: asset.size,
      part: { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream' },
    };
  },

  clear: async () => clear(),
};

// iOS rejects when the preview is closed without printing.
function ignoreDismissal(error) {
  if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
}
