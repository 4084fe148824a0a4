import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { RECEIPT_TYPES, type PickedReceipt } from '../domain/receipts';
import type { ReceiptStore } from './contracts/receipts';

type Pickers = Pick<ReceiptStore, 'pickFiles' | 'takePhoto' | 'recoverPhoto'>;

/** `admit` learns of each picked file, and gives its size, which the pickers do not always report. */
export function receiptPickers(admit: (uri: string, webFile?: File) => number): Pickers {
  function photos(assets: ImagePickerAsset[] | null | undefined): PickedReceipt[] {
    return (assets ?? []).map(({ uri, fileName, mimeType, file }) => ({
      uri,
      name: fileName ?? 'photo.jpg',
      mimeType: mimeType ?? 'image/jpeg',
      sizeBytes: admit(uri, file),
    }));
  }

  return {
    async pickFiles() {
      const { assets } = await getDocumentAsync({
        type: RECEIPT_TYPES,
        multiple: true,
        copyToCacheDirectory: true,
        base64: false,
      });
      return (assets ?? []).map(({ uri, name, mimeType = '', file }) => ({
        uri,
        name,
        mimeType,
        sizeBytes: admit(uri, file),
      }));
    },
    async takePhoto() {
      if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
      return photos((await launchCameraAsync({ mediaTypes: 'images', quality: 0.7 })).assets);
    },
    async recoverPhoto() {
      const pending = await getPendingResultAsync();
      return photos(pending && 'assets' in pending ? pending.assets : null);
    },
  };
}
