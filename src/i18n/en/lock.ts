export const lock = {
  lock: {
    title: 'App lock',
    switch: 'Lock the app',
    switchHint: 'It opens with this phone’s own face, fingerprint or passcode.',
    after: 'Lock after leaving the app',
    atOnce: 'At once',
    minutes_one: '1 minute',
    minutes_other: '{{count}} minutes',
    details: 'Show titles and amounts in reminders',
    detailsHint: 'Anyone who can see your notifications could read them.',
    extent: 'The lock also hides the app in the app switcher. Backups and exports that you save are not locked.',
    extentAndroid:
      'The lock also hides the app in the app switcher and blocks screenshots of it. Backups and exports that you save are not locked.',
    needsPasscode: 'Set a passcode for this phone in the system settings first.',
    passcodeRemoved:
      'This phone has no passcode now, so the app opens without asking. Set one, and the lock works again.',
    unavailable: 'The lock needs the phone app',
    unavailableHint:
      'Anyone who can use this browser can read what it stores, so a lock here would protect nothing. Lock the device itself instead.',
    locked: 'Household Bills is locked',
    howToUnlock: 'Use your face, fingerprint or passcode.',
    unlock: 'Unlock',
    prompt: 'Unlock Household Bills',
  },
} as const;
