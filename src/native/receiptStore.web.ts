import { createStore, del, get, keys, set } from 'idb-keyval';
import { bestEffort } from '../log/log';
import type { ReceiptStore } from './contracts/receipts';
import { download } from './download.web';
import { receiptPickers } from './receiptPickers';
import { shrink } from './shrink.web';

const store = createStore('receipts', 'files');
/** What each address that was handed out points at. */
const blobs = new Map<string, Blob>();
const shown = new Map<string, string>();
const previews = new Map<string, Promise<string>>();

async function stored(name: string): Promise<Blob> {
  const blob = await get<Blob>(name, store);
  if (!blob) throw new Error(`No receipt file ${name}`);
  return blob;
}

export const receiptStore: ReceiptStore = {
  ...receiptPickers((uri, file) => {
    if (file) blobs.set(uri, file);
    return file?.size ?? 0;
  }),
  async copyIn({ uri, mimeType }, name) {
    const file = blobs.get(uri);
    if (!file) throw new Error('The picked file is gone');
    // The bytes, not the File, which only points at the user's own copy.
    await set(name, new Blob([await file.arrayBuffer()], { type: mimeType }), store);
  },
  async read(name) {
    const blob = await get<Blob>(name, store);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },
  write: (name, bytes, type) => set(name, new Blob([bytes as Uint8Array<ArrayBuffer>], { type }), store),
  async remove(name) {
    const uri = shown.get(name) ?? '';
    URL.revokeObjectURL(uri);
    void bestEffort('release a preview', async () => URL.revokeObjectURL((await previews.get(uri)) ?? ''));
    shown.delete(name);
    blobs.delete(uri);
    previews.delete(uri);
    await del(name, store);
  },
  list: () => keys<string>(store),
  async uriOf(name) {
    const blob = shown.has(name) ? undefined : await get<Blob>(name, store);
    if (blob && !shown.has(name)) {
      const uri = URL.createObjectURL(blob);
      shown.set(name, uri);
      blobs.set(uri, blob);
    }
    return shown.get(name) ?? null;
  },
  async previewOf(uri) {
    const photo = blobs.get(uri);
    if (photo && !previews.has(uri))
      previews.set(
        uri,
        shrink(photo).then((small) => URL.createObjectURL(small)),
      );
    return previews.get(uri) ?? uri;
  },
  async openPdf({ localUri }) {
    window.open(URL.createObjectURL(await stored(localUri)), '_blank', 'noopener');
  },
  share: async ({ localUri }) => download(`receipt-${localUri}`, await stored(localUri)),
};
