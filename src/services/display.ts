import { languageInUse, readDisplay, SYSTEM_DISPLAY, type Display } from '../domain/display';
import { Refusal } from '../domain/problems';
import { currentLanguage, i18n, loadLanguage } from '../i18n/t';
import { bestEffort, logFailure } from '../log/log';
import { setPageLanguage } from '../native/pageLanguage';
import { ChangeFeed, type Device, type Ports } from './ports';

// The choices are kept outside the database, since the frame, the lock and recovery are drawn without one.

let applied = SYSTEM_DISPLAY;
let loading: Promise<unknown> | undefined;

export const displayChanges = new ChangeFeed();

export function appliedDisplay(): Display {
  return applied;
}

/** Defined while a language is on its way. It never rejects. */
export function languageLoading(): Promise<unknown> | undefined {
  return loading;
}

function storedDisplay({ notes }: Device): Display {
  try {
    return readDisplay(notes.read('display'));
  } catch (error) {
    logFailure('read the display', error);
    return SYSTEM_DISPLAY;
  }
}

/** Puts the stored choices and the device's languages into effect. If a language will not load, the present one stays. */
export async function applyDisplay(device: Device): Promise<void> {
  const stored = storedDisplay(device);
  if (stored.appearance !== applied.appearance || stored.language !== applied.language) {
    applied = stored;
    displayChanges.announce();
  }
  while (loading) await loading;
  const language = languageInUse(applied, device.locale.languages());
  if (language === currentLanguage()) return;
  loading = bestEffort('load a language', async () => {
    await loadLanguage(language);
    await i18n.changeLanguage(language);
    setPageLanguage(language);
  }).finally(() => (loading = undefined));
  await loading;
}

export async function chooseDisplay(ports: Ports, changes: Partial<Display>): Promise<void> {
  const language = languageInUse({ ...applied, ...changes }, ports.locale.languages());
  if (changes.language && !(await bestEffort('load a language', () => loadLanguage(language))))
    throw new Refusal('settings.languageFailed');
  ports.notes.write('display', JSON.stringify({ ...applied, ...changes }));
  await applyDisplay(ports);
  // Scheduled reminders and some query results hold words.
  if (changes.language) ports.changes.announce();
}

export function resetDisplay(device: Device): Promise<void> {
  device.notes.write('display', null);
  return applyDisplay(device);
}
