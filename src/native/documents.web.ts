import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from './contracts/documents';
import { download } from './download.web';

export const documents: Documents = {
  async pick({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    return (assets ?? []).flatMap(({ file, uri }) => {
      URL.revokeObjectURL(uri);
      return file
        ? [{ name: file.name, sizeBytes: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }]
        : [];
    });
  },
  async share(name, mimeType, bytes) {
    download(name, new Blob([bytes], { type: mimeType }));
    return 'saved';
  },
  clearTemporary: async () => undefined,
};
