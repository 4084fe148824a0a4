export interface Printer {
  /** Opens the system's print dialog. */
  print(html: string): Promise<void>;
  /** Missing in a browser, whose print dialog saves the PDF. */
  toPdf?(html: string): Promise<Uint8Array>;
  /** The photo as a new JPEG in base64, no longer than that on either side. None of its metadata comes along. */
  shrinkPhoto(uri: string, longestSide: number): Promise<string>;
}
