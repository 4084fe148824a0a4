import { nearWords, wordsOf } from './spelling';

/** Which bills use which words. A search reads each different word once, however long the notes grow. */
export class Vocabulary {
  /** One string takes a fraction of the memory that a list of words would. */
  private lexicon = ' ';
  private readonly placesByBill = new Map<string, Uint32Array>();
  /** Kept only while texts are coming in. */
  private readonly placeByWord = new Map<string, number>();

  /** Takes each bill's present text in place of any earlier one. */
  learn(texts: readonly (readonly [billId: string, text: string])[]): void {
    const added: string[] = [];
    let end = this.lexicon.length - 1;
    const placeOf = (word: string): number => {
      const known = this.placeByWord.get(word);
      if (known !== undefined) return known;
      const place = end;
      this.placeByWord.set(word, place);
      added.push(word);
      end += word.length + 1;
      return place;
    };

    // The bills of a series come in a row, and mostly share their text.
    let last = { text: '', places: new Uint32Array() };
    for (const [billId, text] of texts) {
      if (text !== last.text) last = { text, places: new Uint32Array([...new Set(wordsOf(text).map(placeOf))]) };
      this.placesByBill.set(billId, last.places);
    }
    if (added.length > 0) this.lexicon += `${added.join(' ')} `;
  }

  /** Frees what only learning needs. A word that comes again afterwards is listed twice, which does no harm. */
  settle(): void {
    this.placeByWord.clear();
  }

  billsNear(typed: string): string[] {
    const near = nearWords(this.lexicon, typed);
    if (near.size === 0) return [];
    const isNear = new Uint8Array(this.lexicon.length);
    for (const place of near) isNear[place] = 1;
    const billIds: string[] = [];
    this.placesByBill.forEach((places, billId) => {
      for (let at = 0; at < places.length; at += 1) if (isNear[places[at] as number]) return void billIds.push(billId);
    });
    return billIds;
  }
}
