import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { PDF } from '../domain/receipts';
import type { ReceiptStore } from './contracts/receipts';
import { privateFolder } from './folders';
import { receiptPickers } from './receiptPickers';

const FOLDER = 'receipts';
const GRANT_READ_PERMISSION = 1;

function fileNamed(name: string): File {
  return new File(privateFolder(FOLDER), name);
}

export const receiptStore: ReceiptStore = {
  ...receiptPickers((uri) => new File(uri).size),
  copyIn: ({ uri }, name) => new File(uri).copy(fileNamed(name)),
  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
  list: async () =>
    privateFolder(FOLDER)
      .list()
      .map(({ name }) => name),
  async uriOf(name) {
    const file = fileNamed(name);
    return file.exists ? file.uri : null;
  },
  async openPdf(attachment) {
    // iOS previews a PDF from its share sheet.
    if (Platform.OS !== 'android') return receiptStore.share(attachment);
    const data = fileNamed(attachment.localUri).contentUri;
    await startActivityAsync('android.intent.action.VIEW', { data, type: PDF, flags: GRANT_READ_PERMISSION });
  },
  async share({ localUri, mimeType }) {
    const { uri } = fileNamed(localUri);
    if (mimeType === PDF) return shareAsync(uri, { mimeType, UTI: 'com.adobe.pdf' });
    // A fresh encoding leaves behind the place where the photo was taken.
    const image = await ImageManipulator.manipulate(uri).renderAsync();
    const copy = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
    await shareAsync(copy.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  },
};
