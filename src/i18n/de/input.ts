import type { input as english } from '../en/input';
import type { Translation } from '../messages';

export const input: Translation<typeof english> = {
  input: {
    oneOf: 'Erlaubt sind: {{values}}.',
    invalid: 'Dieser Wert fehlt oder ist ungültig.',
    amountMissing: 'Gib einen Betrag ein.',
    amountUnreadable: 'Gib den Betrag in Ziffern ein, etwa 84,20.',
    amountNotPositive: 'Der Betrag muss größer als 0 sein.',
    amountDecimals: 'Gib höchstens 2 Nachkommastellen ein.',
    amountTooLarge: 'Der Betrag muss unter 10 Millionen liegen.',
    amountAmbiguous:
      '„{{typed}}“ kann Tausender oder drei Nachkommastellen bedeuten. Schreib {{whole}} oder höchstens 2 Nachkommastellen.',
    amountCurrency: 'Dieser Betrag muss in {{currency}} sein, nicht in „{{sign}}“. Es wird nichts umgerechnet.',
    wholeNumber: 'Gib eine ganze Zahl von {{least, number}} bis {{most, number}} ein.',
    minAboveMax: 'Der Mindestbetrag liegt über dem Höchstbetrag.',
    titleMissing: 'Gib einen Titel ein.',
    categoryMissing: 'Gib der Kategorie einen Namen.',
    idMissing: 'Die ID ist leer.',
    tooLong: 'Gib höchstens {{limit, number}} Zeichen ein.',
    currencyUnknown: 'Wähle einen Währungscode aus drei Buchstaben.',
    dateInvalid: 'Gib ein gültiges Datum zwischen 1900 und 2199 ein.',
    dateInFuture: 'Eine Zahlung darf höchstens 1 Tag in der Zukunft liegen.',
    instantInvalid: 'Hier gehören Datum und Uhrzeit hin.',
    offsetsMissing: 'Wähle mindestens einen Tag oder schalte die Erinnerungen aus.',
  },
};
