import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from './contracts/documents';
import { download } from './download.web';
import { clearSpool, spool } from './spool.web';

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
    for (const file of files) whole.push(await spool(file));
    for (const file of whole) download(file.name, file);
    return 'saved';
  },
  clearTemporary: (which) => clearSpool(which === 'all'),
};
