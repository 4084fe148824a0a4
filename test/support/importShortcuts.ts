import { readHousehold } from '../../src/data/household';
import { FOR_ALL } from '../../src/formats/csv/choices';
import { csvExports } from '../../src/formats/csv/export';
import { describeProblem } from '../../src/i18n/problems';
import { commitImport, previewImport, readCsvFiles } from '../../src/services/csv';
import { todayOf } from '../../src/services/ports';
import { fileOf } from './device';

/** Exporting and importing, for tests. A plain answer, as in `{ passed: 'owed' }`, holds for every file and row. */
export function importShortcuts(ports) {
  const home = {
    async exportCsv() {
      const files = [];
      for (const { name, write } of csvExports(await ports.db.read(readHousehold), todayOf(ports))) {
        await write((bytes) => files.push(fileOf(name, bytes)));
      }
      return files;
    },
    async preview(contents, answers = {}) {
      const files = [contents]
        .flat()
        .map((content, index) => (content.bytes ? content : fileOf(`file${index + 1}.csv`, content)));
      const choices = Object.entries(answers).map(([kind, answer]) => [
        kind,
        typeof answer === 'object' ? answer : { [FOR_ALL]: answer },
      ]);
      return previewImport(ports, await readCsvFiles(files), Object.fromEntries(choices));
    },
    async importCsv(contents, answers) {
      const { report } = await commitImport(ports, await home.preview(contents, answers));
      const skipped = report.skipped.map(({ source, reason }) => ({
        row: source.row.number,
        reason: describeProblem(reason),
      }));
      return { ...report, skipped };
    },
  };
  return home;
}
