import { createStore, del, get, keys, set } from 'idb-keyval';
import type { ReceiptStore } from './contracts/receipts';
import { download } from './download.web';
import { receiptPickers } from './receiptPickers';

const store = createStore('receipts', 'files');
const picked = new Map<string, Blob>();
const shown = new Map<string, string>();

async function stored(name: string): Promise<Blob> {
  const blob = await get<Blob>(name, store);
  if (!blob) throw new Error(`No receipt file ${name}`);
  return blob;
}

export const receiptStore: ReceiptStore = {
  ...receiptPickers((uri, file) => {
    if (file) picked.set(uri, file);
    return file?.size ?? 0;
  }),
  async copyIn({ uri, mimeType }, name) {
    const file = picked.get(uri);
    if (!file) throw new Error('The picked file is gone');
    // The bytes, not the File, which only points at the user's own copy.
    await set(name, new Blob([await file.arrayBuffer()], { type: mimeType }), store);
  },
  async remove(name) {
    URL.revokeObjectURL(shown.get(name) ?? '');
    shown.delete(name);
    await del(name, store);
  },
  list: () => keys<string>(store),
  async uriOf(name) {
    const blob = shown.has(name) ? undefined : await get<Blob>(name, store);
    if (blob) shown.set(name, URL.createObjectURL(blob));
    return shown.get(name) ?? null;
  },
  async openPdf({ localUri }) {
    window.open(URL.createObjectURL(await stored(localUri)), '_blank', 'noopener');
  },
  share: async ({ localUri }) => download(`receipt-${localUri}`, await stored(localUri)),
};
