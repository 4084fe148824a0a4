import type { PickedFile } from '../../formats/files';

/** A phone's share sheet does not say whether the file was saved. */
export type ShareResult = 'saved' | 'unknown';

export interface Documents {
  /** Empty when the user cancels. */
  pick(options: { multiple: boolean }): Promise<PickedFile[]>;
  share(name: string, mimeType: string, bytes: Uint8Array<ArrayBuffer>): Promise<ShareResult>;
  /** Removes copies made for sharing and picking. */
  clearTemporary(which: 'stale' | 'all'): Promise<void>;
}
