import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { RECEIPT_TYPES, type PickedReceipt } from '../domain/receipts';
import type { ReceiptStore } from './contracts/receipts';
import { excursion } from './excursion';

type Pickers = Pick<ReceiptStore, 'pickFiles' | 'pickPhotos' | 'takePhoto' | 'recoverPhoto'>;

const PHOTO = { mediaTypes: 'images', quality: 0.7 } as const;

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
      const { assets } = await excursion(() =>
        getDocumentAsync({
          type: RECEIPT_TYPES,
          multiple: true,
          copyToCacheDirectory: true,
          base64: false,
        }),
      );
      return (assets ?? []).map(({ uri, name, mimeType = '', file }) => ({
        uri,
        name,
        mimeType,
        sizeBytes: admit(uri, file),
      }));
    },
    async takePhoto() {
      if (!(await excursion(requestCameraPermissionsAsync)).granted) return 'denied';
      return photos((await excursion(() => launchCameraAsync(PHOTO))).assets);
    },
    // The system's own picker hands over only what is chosen, so it needs no permission.
    async pickPhotos(most) {
      const { assets } = await excursion(() =>
        launchImageLibraryAsync({
          ...PHOTO,
          allowsMultipleSelection: most > 1,
          selectionLimit: most,
          preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
        }),
      );
      return photos(assets);
    },
    async recoverPhoto() {
      const pending = await getPendingResultAsync();
      return photos(pending && 'assets' in pending ? pending.assets : null);
    },
  };
}
