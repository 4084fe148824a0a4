import type { OutgoingFile, SeekableFile } from '../../formats/files';

export type Destination = 'folder' | 'share';

/** A phone's share sheet does not say whether the file went anywhere, so its result is unknown. */
export type Delivery = 'saved' | 'unknown' | 'cancelled';

export interface Documents {
  /** Empty when the user cancels. */
  pick(options: { multiple: boolean }): Promise<SeekableFile[]>;
  /** False in a browser, which only downloads. */
  canShare: boolean;
  /** Writes every file whole, or leaves none behind and rejects. */
  send(files: readonly OutgoingFile[], destination: Destination): Promise<Delivery>;
  /** Removes copies made for sharing and picking. */
  clearTemporary(which: 'picked' | 'stale' | 'all'): Promise<void>;
}
