import { File } from 'expo-file-system';
import type { ReceiptStore } from './contracts/receipts';
import { privateFolder } from './folders';
import { fillFile } from './writeFile';

const FOLDER = 'receipts';

export function receiptFile(name: string): File {
  return new File(privateFolder(FOLDER), name);
}

export const receiptFolder: Pick<ReceiptStore, 'copyIn' | 'read' | 'write' | 'remove' | 'list' | 'uriOf'> = {
  copyIn: ({ uri }, name) => new File(uri).copy(receiptFile(name)),
  async read(name) {
    const file = receiptFile(name);
    return file.exists ? file.bytes() : null;
  },
  async write(name, bytes) {
    const file = receiptFile(name);
    file.create();
    await fillFile(file, async (append) => append(bytes));
  },
  async remove(name) {
    const file = receiptFile(name);
    if (file.exists) file.delete();
  },
  list: async () =>
    privateFolder(FOLDER)
      .list()
      .map(({ name }) => name),
  async uriOf(name) {
    const file = receiptFile(name);
    return file.exists ? file.uri : null;
  },
};
