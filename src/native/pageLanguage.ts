/** Only a browser has a page whose language screen readers and hyphenation go by. */
export function setPageLanguage(_tag: string): void {}
