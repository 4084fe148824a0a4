import { lockPreference } from '../data/lock';
import { locksAfter, NO_LOCK, type LockSettings } from '../domain/lock';
import { Refusal } from '../domain/problems';
import { t } from '../i18n/t';
import { bestEffort } from '../log/log';
import type { LockAbility } from '../native/contracts/lock';
import { isOnExcursion } from '../native/excursion';
import { deviceLock } from '../native/lock';
import { ChangeFeed, transact, type Ports } from './ports';

/** "away" hides the app while it is out of use, and lifts by itself on a return in time. */
export type Cover = 'none' | 'away' | 'locked';

/** "inactive" is iOS showing the switcher or a prompt over the app. */
export type Presence = 'active' | 'inactive' | 'background';

interface Absence {
  since: number;
  onExcursion: boolean;
  /** Older Androids ask for the passcode on a screen of their own. */
  forPrompt: boolean;
}

/** Decides when the app is covered. It is there before the database opens, and also when that fails. */
export class AppLock {
  readonly changes = new ChangeFeed();
  private settings: LockSettings = { ...NO_LOCK, enabled: deviceLock.isMarked() };
  private locked = this.settings.enabled;
  private presence: Presence = 'active';
  private absence: Absence | null = null;
  private owesPrompt = this.locked;
  private prompt: Promise<boolean> | null = null;

  get isEnabled(): boolean {
    return this.settings.enabled;
  }

  get cover(): Cover {
    if (!this.isEnabled) return 'none';
    return this.locked ? 'locked' : this.presence === 'active' ? 'none' : 'away';
  }

  notePresence(presence: Presence): void {
    this.presence = presence;
    if (presence === 'background')
      this.absence ??= { since: Date.now(), onExcursion: isOnExcursion(), forPrompt: this.prompt !== null };
    if (presence === 'active' && this.absence) {
      const { since, onExcursion, forPrompt } = this.absence;
      this.absence = null;
      this.locked ||= this.isEnabled && locksAfter(this.settings, Date.now() - since, onExcursion);
      this.owesPrompt = this.locked && !forPrompt;
    }
    this.settle();
  }

  /** Never rejects. After a refusal or an error it stays locked, and can be tried again. */
  unlock(): Promise<unknown> {
    return bestEffort('unlock', () => this.verifyOwner());
  }

  /** False if whoever is there leaves again without unlocking: what they tapped must not happen to the owner later. */
  whenUncovered(): Promise<boolean> {
    const cameFrom = this.absence;
    return new Promise((resolve) => {
      const check = (): void => {
        const hasLeft = this.locked && this.absence !== null && this.absence !== cameFrom && !this.absence.forPrompt;
        if (this.cover !== 'none' && !hasLeft) return;
        stop();
        resolve(this.cover === 'none');
      };
      const stop = this.changes.subscribe(check);
      check();
    });
  }

  /** Takes its settings from the database, and again after an erase. Returns how to stop. */
  follow(ports: Ports): () => void {
    const load = (isLaunch: boolean): Promise<boolean> =>
      bestEffort('read the lock', async () => {
        const stored = await ports.db.read(lockPreference.read);
        // A restore from the recovery screen starts a new database, and no restore changes the lock.
        if (isLaunch && !stored && this.isEnabled)
          await transact(ports, (sql) => lockPreference.write(sql, this.settings));
        else this.adopt(stored ?? NO_LOCK, isLaunch);
      });
    const loaded = load(true);
    return ports.changes.subscribe(() => this.isEnabled && void loaded.then((isRead) => isRead && load(false)));
  }

  /** Switching it on or off takes the owner's face, fingerprint or passcode. A refusal changes nothing. */
  async update(ports: Ports, changes: Partial<LockSettings>): Promise<void> {
    if (changes.enabled && (await deviceLock.ability()) !== 'ready') throw new Refusal('lock.needsPasscode');
    if (changes.enabled !== undefined && !(await this.verifyOwner())) return;
    const settings = { ...this.settings, ...changes };
    await transact(ports, (sql) => lockPreference.write(sql, settings));
    this.adopt(settings, false);
  }

  private adopt(settings: LockSettings, isLaunch: boolean): void {
    if (isLaunch && settings.enabled && !this.isEnabled) this.locked = this.owesPrompt = true;
    this.locked &&= settings.enabled;
    this.settings = settings;
    this.settle();
    deviceLock.mark(settings.enabled);
  }

  /** The system shows its prompt only over an app that is in front. */
  private settle(): void {
    if (this.owesPrompt && this.presence === 'active') {
      this.owesPrompt = false;
      if (this.locked) void this.unlock();
    }
    this.changes.announce();
  }

  private verifyOwner(): Promise<boolean> {
    const ask = async (): Promise<boolean> => {
      // Only its owner can take a phone's passcode away, and that must not shut them out of their records.
      const isOwner = (await deviceLock.ability()) !== 'ready' || (await deviceLock.authenticate(t('lock.prompt')));
      if (!isOwner) return false;
      this.locked = false;
      if (this.absence) this.absence = { since: Date.now(), onExcursion: true, forPrompt: false };
      this.changes.announce();
      return true;
    };
    return (this.prompt ??= ask().finally(() => (this.prompt = null)));
  }
}

export async function loadLock(ports: Ports): Promise<{ settings: LockSettings; ability: LockAbility }> {
  const [stored, ability] = await Promise.all([ports.db.read(lockPreference.read), deviceLock.ability()]);
  return { settings: stored ?? NO_LOCK, ability };
}
