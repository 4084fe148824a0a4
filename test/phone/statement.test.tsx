import { ImageManipulator } from 'expo-image-manipulator';
import { printAsync, printToFileAsync } from 'expo-print';
import { backupOf } from '../support/backups';
import { File } from './os/fileSystem';
import { answer, disk, flip, launch, named, restore, sees, seesNo, select, tab, tap, type, user } from './phone';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

function cached(path, content) {
  const file = new File('file:///cache', path);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

const filesIn = (folder) => [...disk.keys()].filter((uri) => uri.includes(`${folder}/`));

beforeEach(async () => {
  printToFileAsync.mockReset().mockImplementation(async ({ html }) => ({ uri: cached('Print/1.pdf', `%PDF ${html}`) }));
  await launch();
  const paid = [
    [40, '2027-01-02', { reference: 'FLAT 4' }],
    [25, '2027-01-03', { method: 'cash' }],
  ];
  await restore(backupOf([{ title: 'Rent', amount: 900, dueDate: '2027-01-20', paid }]));
  await tab('Statistics');
});

test('filtered payments become a PDF that is shared or saved to a folder, and no copy stays behind', async () => {
  await tap('Payments');
  await tap('Filters');
  await select('Method', 'Card');
  await tap('Apply');
  expect(named('Total paid: $40.00, 1 payment')).toBeOnTheScreen();
  await tap('Statement');

  await tap('Create PDF');
  await answer('Share');
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 612, height: 792 }));
  expect(user.shared).toMatchObject([{ name: 'statement-payments-2027-01-06.pdf' }]);
  expect(String(user.shared[0].content)).toMatch(/^%PDF .*FLAT 4/s);
  expect(String(user.shared[0].content)).not.toContain('Cash');
  seesNo('Statement saved.');

  await tap('Create PDF');
  await answer('Save to a folder');
  sees('Statement saved.');
  expect(filesIn(disk.folder)).toEqual([`${disk.folder}/statement-payments-2027-01-06.pdf`]);
  expect(filesIn('Print')).toEqual([]);
});

test('a photo goes in as a smaller copy, and a closed print dialog is no failure', async () => {
  await tap(/^Rent, \$40\.00/);
  await tap('Record Payment');
  await type('Amount', '5');
  await tap('Take photo');
  await tap('Save');
  await tap('Statement');
  await flip('Include receipt photos');

  const release = jest.fn();
  const saveAsync = async () => ({ uri: cached('ImageManipulator/small.jpg', 'pixels'), base64: 'c21hbGw=' });
  const editor = {
    release,
    resize: jest.fn(() => editor),
    renderAsync: async () => ({ width: 3000, height: 4000, release, saveAsync }),
  };
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(editor);
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await tap('Print');
  expect(printAsync.mock.lastCall[0].html).toContain('data:image/jpeg;base64,c21hbGw=');
  expect(editor.resize).toHaveBeenCalledWith({ height: 1200 });
  expect(release).toHaveBeenCalledTimes(3);
  expect(filesIn('ImageManipulator')).toEqual([]);
  seesNo(/^That did not work/);

  printAsync.mockRejectedValueOnce(new Error('No print service'));
  await tap('Print');
  sees(/^That did not work/);
});
