import type { lock as english } from '../en/lock';
import type { Translation } from '../messages';

export const lock: Translation<typeof english> = {
  lock: {
    title: 'App-Sperre',
    switch: 'App sperren',
    switchHint: 'Du öffnest sie wie dein Handy: mit Gesicht, Fingerabdruck oder Code.',
    after: 'Nach dem Verlassen sperren',
    atOnce: 'Sofort',
    minutes_one: '1 Minute',
    minutes_other: '{{count}} Minuten',
    details: 'Titel und Beträge in Erinnerungen zeigen',
    detailsHint: 'Wer deine Mitteilungen sieht, kann sie dann lesen.',
    extent:
      'Die Sperre verdeckt die App auch in der App-Übersicht. Gespeicherte Backups und Exporte sind nicht gesperrt.',
    extentAndroid:
      'Die Sperre verdeckt die App auch in der App-Übersicht und verhindert Screenshots. Gespeicherte Backups und Exporte sind nicht gesperrt.',
    needsPasscode: 'Richte zuerst in den Einstellungen des Handys einen Code ein.',
    passcodeRemoved:
      'Dieses Handy hat keinen Code mehr, deshalb öffnet sich die App ohne Nachfrage. Richte einen ein, dann wirkt die Sperre wieder.',
    unavailable: 'Die Sperre gibt es nur in der Handy-App',
    unavailableHint:
      'Wer diesen Browser nutzt, kann auch seine Daten lesen. Eine Sperre würde hier nichts schützen. Sperre stattdessen das Gerät.',
    locked: 'Household Bills ist gesperrt',
    howToUnlock: 'Entsperre mit Gesicht, Fingerabdruck oder Code.',
    unlock: 'Entsperren',
    prompt: 'Household Bills entsperren',
  },
};
