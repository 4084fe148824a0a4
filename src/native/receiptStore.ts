import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { PDF } from '../domain/receipts';
import type { ReceiptStore } from './contracts/receipts';
import { excursion } from './excursion';
import { receiptFile, receiptFolder } from './receiptFolder';
import { receiptPickers } from './receiptPickers';

const GRANT_READ_PERMISSION = 1;

export const receiptStore: ReceiptStore = {
  ...receiptPickers((uri) => new File(uri).size),
  ...receiptFolder,
  // A phone's image view decodes a photo at the view's own size.
  previewOf: async (uri) => uri,
  async openPdf(attachment) {
    // iOS previews a PDF from its share sheet.
    if (Platform.OS !== 'android') return receiptStore.share(attachment);
    const data = receiptFile(attachment.localUri).contentUri;
    await excursion(() =>
      startActivityAsync('android.intent.action.VIEW', { data, type: PDF, flags: GRANT_READ_PERMISSION }),
    );
  },
  async share({ localUri, mimeType }) {
    const { uri } = receiptFile(localUri);
    if (mimeType === PDF) return excursion(() => shareAsync(uri, { mimeType, UTI: 'com.adobe.pdf' }));
    // A fresh encoding leaves behind the place where the photo was taken.
    const image = await ImageManipulator.manipulate(uri).renderAsync();
    const copy = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
    await excursion(() => shareAsync(copy.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }));
  },
};
