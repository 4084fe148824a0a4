import { searchWords } from '../../src/domain/search/filters';
import { loadListPage } from '../../src/services/billList';

/** Every page of the Bills tab, for tests. */
export async function wholeList(home, { view = 'all', filter = {}, typed = '', forgiving = false, pageSize } = {}) {
  const request = { view, filter, words: searchWords(typed), forgiving };
  const pages = [];
  do pages.push(await loadListPage(home.ports, request, home.today(), pages.at(-1)?.next, pageSize));
  while (pages.at(-1).next);
  const rows = pages.flatMap((page) => page.rows);
  const records = [...rows.map(({ source }) => source), ...pages.flatMap(({ series }) => series)];
  return { request, pages, rows, titles: records.map(({ title }) => title), summary: pages[0].summary };
}
