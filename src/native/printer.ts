import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import type { Printer } from './contracts/printer';
import { excursion } from './excursion';

// In points.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'VE', 'CR', 'GT', 'PA', 'DO', 'SV', 'NI'];
/** For iOS. Android takes its margins from the page's own style. */
const MARGINS = { top: 45, bottom: 45, left: 40, right: 40 };

function onPaper(html: string): FilePrintOptions {
  return { html, margins: MARGINS, ...(LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER : A4) };
}

export const printer: Printer = {
  async print(html) {
    try {
      await excursion(() => printAsync(onPaper(html)));
    } catch (error) {
      // That is how iOS reports a dialog closed without printing.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
  async toPdf(html) {
    // Android would otherwise scale the page by the user's text size.
    const file = new File((await printToFileAsync({ ...onPaper(html), textZoom: 100 })).uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
  async shrinkPhoto(uri, longestSide) {
    const editor = ImageManipulator.manipulate(uri);
    // Decoded photos are large, and the garbage collector is in no hurry.
    const held: { release(): void }[] = [editor];
    try {
      const whole = await editor.renderAsync();
      held.push(whole);
      const side = whole.width > whole.height ? 'width' : 'height';
      const small = await editor.resize({ [side]: Math.min(whole[side], longestSide) }).renderAsync();
      held.push(small);
      const copy = await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.7, base64: true });
      new File(copy.uri).delete();
      return copy.base64 ?? '';
    } finally {
      for (const each of held) each.release();
    }
  },
};
