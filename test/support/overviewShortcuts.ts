import { loadHome } from '../../src/services/home';
import { todayOf } from '../../src/services/ports';

/** What Home shows, for tests. */
export function overviewShortcuts(ports) {
  const home = {
    overview: (limits) => loadHome(ports, todayOf(ports), limits),
    section: async (name) => (await home.overview()).sections.find((section) => section.name === name),
  };
  return home;
}
