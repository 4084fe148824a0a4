import { readFileSync } from 'node:fs';

const file = (name, text, encoding = 'utf8') => ({ name, bytes: [...Buffer.from(text, encoding)] });
const released = (name) => file(name, readFileSync(`test/fixtures/v1/${name}`));

/** Invented files, as spreadsheets save them. They lean on what engines differ in: encodings, Unicode and patterns. */
export const CSV_SAMPLES = {
  'version 1 export': [released('bills.csv'), released('payments.csv')],
  'American, with a title row and a total': [
    file(
      'bills.csv',
      'Our bills\r\n\r\nBill,Amount,Due Date,Frequency,Notes\r\nRent,"$1,250.00",1/31/2027,Monthly,"two\nlines"\r\nWater,$42.75,2/14/2027,Quarterly,\r\nBroken,lots,2/20/2027,,\r\nTotal,"$1,292.75",,,\r\n',
    ),
  ],
  'German, in Windows-1252': [
    file(
      'rechnungen.csv',
      'Bezeichnung;Betrag;Fällig am;Kategorie\r\nMüllgebühr;1.057,30 \x80;28.01.2027;Straße\r\nStrom;96,40 \x80;18.02.2027;Sonstiges\r\n',
      'latin1',
    ),
  ],
  'French, in UTF-16 with tabs': [
    file(
      'factures.txt',
      '\ufeffTitre\tMontant\tÉchéance\r\nÉlectricité\t1\u202f250,50 €\t15 février 2027\r\nCrèche\t210,00 €\t3 août 2027\r\n',
      'utf16le',
    ),
  ],
  'Japanese, with wide digits': [
    file('請求.csv', '\ufeff件名,金額,支払期限\n電気代🏠,８５００円,2027年1月25日\n家賃,"72,000円",2027年2月1日\n'),
  ],
  'Arabic digits and Turkish case': [
    file('list.csv', 'title,amount,dueDate,category\nكهرباء,٤٥٫٥٠,2027-01-20,İNTERNET\nSu,30,2027-01-21,ısı\n'),
  ],
};
