import { DEFAULT_CHOICES } from '../../src/formats/csv/plan';
import { describeProblem } from '../../src/i18n/problems';
import { commitImport, previewImport, readCsvFiles } from '../../src/services/csv';
import { fileOf } from './device';

/** Importing, for tests. */
export function importShortcuts(ports) {
  const home = {
    async preview(contents, choices) {
      const files = [contents]
        .flat()
        .map((content, index) => (content.bytes ? content : fileOf(`file${index + 1}.csv`, content)));
      return previewImport(ports, await readCsvFiles(files), { ...DEFAULT_CHOICES, ...choices });
    },
    async importCsv(contents, choices) {
      const report = await commitImport(ports, await home.preview(contents, choices));
      return { ...report, skipped: report.skipped.map((row) => ({ ...row, reason: describeProblem(row.reason) })) };
    },
  };
  return home;
}
