import type { Printer } from './contracts/printer';

/** Some browsers return while their dialog still reads the page. */
const KEEP_PAGE_MS = 10 * 60_000;

export const printer: Printer = {
  // expo-print would print the app's own page.
  async print(html) {
    const page = document.createElement('iframe');
    page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    page.srcdoc = html;
    await new Promise((resolve) => {
      page.onload = resolve;
      document.body.append(page);
    });
    page.contentWindow?.print();
    setTimeout(() => page.remove(), KEEP_PAGE_MS);
  },
  async shrinkPhoto(uri, longestSide) {
    const image = new Image();
    image.src = uri;
    await image.decode();
    const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.ceil(image.width * scale);
    canvas.height = Math.ceil(image.height * scale);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('No canvas to draw on');
    // A JPEG has no transparency, and would show it as black.
    context.fillStyle = '#fff';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', 0.7).replace(/^[^,]*,/, '');
  },
};
