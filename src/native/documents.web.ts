import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from './contracts/documents';
import { download } from './download.web';

export const documents: Documents = {
  async pick({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    return (assets ?? []).flatMap(({ file, uri }) => {
      URL.revokeObjectURL(uri);
      if (!file) return [];
      const slice = async (start: number, end: number): Promise<Uint8Array> =>
        new Uint8Array(await file.slice(start, end).arrayBuffer());
      return [{ name: file.name, sizeBytes: file.size, slice, bytes: () => slice(0, file.size) }];
    });
  },
  canShare: false,
  async send(files) {
    const whole: File[] = [];
    for (const { name, mimeType, write } of files) {
      // The browser keeps a blob outside the page's memory, and on disk when it is large.
      const pieces: Blob[] = [];
      await write((bytes) => pieces.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
      const file = new File(pieces, name, { type: mimeType });
      // A blob that found no room fails only when it is read.
      await file.slice(-1).arrayBuffer();
      whole.push(file);
    }
    for (const file of whole) download(file.name, file);
    return 'saved';
  },
  clearTemporary: async () => undefined,
};
