import { readAmount } from '../../src/domain/money/amounts';
import { searchWords } from '../../src/domain/search/filters';
import { isVisible, nameKey } from '../../src/domain/text';
import { readArchive } from '../../src/formats/archive/read';
import { archiveFile } from '../../src/formats/archive/write';
import { readJson } from '../../src/formats/backup/json';
import { backupFrom, householdOf } from '../../src/formats/backup/read';
import { writeBackup } from '../../src/formats/backup/write';
import { csvExports } from '../../src/formats/csv/export';
import { planImport } from '../../src/formats/csv/plan';
import { outgoingFile } from '../../src/formats/files';
import { ENTERED_ON } from '../support/household';
import { householdResults, notOpenedUntilMarch, stampOn } from './household';

const MARCH = '2027-03-20';
const TYPED = [
  '1.250,50 €',
  "CHF 1'250.–",
  'Rs. 450/-',
  '४५०',
  '12.345',
  'Wi-Fi STRASSE Straße',
  'Cafe\u0301 İş ΟΔΟΣ',
  '\u200b\u2060',
  '👩‍👩‍👧',
];
const pace = async () => undefined;

/** Writes a file, and hands it back as if it had been picked. */
async function picked({ name, write }) {
  const pieces = [];
  await write((piece) => pieces.push(Array.from(piece)));
  return { name, bytes: Uint8Array.from(pieces.flat()) };
}

const restored = ({ name, bytes }) => householdOf(backupFrom(readJson(Uint8Array.from(bytes), name), name), MARCH);

async function throughArchive(household) {
  const photo = Uint8Array.from({ length: 5000 }, (_, index) => (index * index) % 251);
  const attachments = [
    {
      id: 'photo',
      paymentId: household.payments[0].id,
      localUri: 'photo.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: photo.length,
    },
  ];
  const contents = {
    household,
    attachments,
    at: stampOn(MARCH).at,
    spreadsheets: csvExports(household, MARCH),
    bytesOf: async () => photo,
  };
  const { name, bytes } = await picked(archiveFile('archive.zip', contents, pace));
  const { receipts, ...records } = await readArchive(
    { name, sizeBytes: bytes.length, slice: async (start, end) => bytes.slice(start, end) },
    pace,
  );
  return { sizeBytes: bytes.length, records, isPhotoWhole: (await receipts[0].bytes()).join() === photo.join() };
}

function imported(samples, today) {
  const files = samples.map(({ name, bytes }) => ({ name, bytes: Uint8Array.from(bytes) }));
  const plan = (answers) => planImport(files, { passed: { '*': 'owed' }, ...answers }, stampOn(today));
  const first = plan();
  return first.kind === 'encoding' ? plan({ encoding: { '*': first.options[0].value } }) : first;
}

export async function run({ releasedBackup, csvSamples }) {
  const household = notOpenedUntilMarch();
  const text = writeBackup(household, stampOn(MARCH).at);
  const exported = await Promise.all(csvExports(household, MARCH).map(picked));
  return {
    household: householdResults(),
    typed: TYPED.map((each) => [readAmount(each, ','), searchWords(each), nameKey(each), isVisible(each)]),
    backup: {
      text,
      own: restored(await picked(outgoingFile('backup.json', '', text))),
      released: restored(releasedBackup),
    },
    archive: await throughArchive(household),
    csv: {
      'own export': imported(exported, MARCH),
      ...Object.fromEntries(Object.entries(csvSamples).map(([name, files]) => [name, imported(files, ENTERED_ON)])),
    },
  };
}
