// The keychain, pickers and share sheet.
import { disk, File } from './fileSystem';

export const user = {
  reset: () =>
    Object.assign(user, {
      keychain: new Map(),
      picks: {},
      photos: {},
      inCamera: null,
      shared: [],
      cameraAllowed: true,
      interruptedPhoto: false,
    }),
};

function cached(folder, name, content) {
  const file = new File('file:///cache', folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(Buffer.from(content)));
  return {
    uri: file.uri,
    name,
    size: file.size,
    mimeType: { pdf: 'application/pdf', jpg: 'image/jpeg' }[name.split('.').pop()],
  };
}

const photo = () => ({
  canceled: false,
  assets: [{ uri: cached('ImagePicker', `shot-${Date.now()}.jpg`, 'pixels+GPS').uri, mimeType: 'image/jpeg' }],
});

export const secureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: async (name) => user.keychain.get(name)?.value ?? null,
  setItemAsync: async (name, value, options) => void user.keychain.set(name, { value, ...options }),
  deleteItemAsync: async (name) => void user.keychain.delete(name),
};

export const documentPicker = {
  getDocumentAsync: async () => ({
    canceled: false,
    assets: Object.entries(user.picks).map(([name, content]) => cached('DocumentPicker', name, content)),
  }),
};

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: user.cameraAllowed }),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  async launchCameraAsync() {
    await user.inCamera?.();
    return photo();
  },
  launchImageLibraryAsync: async ({ selectionLimit }) => ({
    canceled: false,
    assets: Object.entries(user.photos)
      .slice(0, selectionLimit || undefined)
      .map(([fileName, content]) => ({ ...cached('ImagePicker', fileName, content), fileName })),
  }),
  getPendingResultAsync: async () => (user.interruptedPhoto ? photo() : null),
};

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      renderAsync: async () => ({ saveAsync: async () => cached('ImageManipulator', 'copy.jpg', 'pixels') }),
    }),
  },
};

export const sharing = {
  shareAsync: async (uri) => void user.shared.push({ name: new File(uri).name, content: Buffer.from(disk.get(uri)) }),
};
