import type { Notes } from './contracts/notes';

const PREFIX = 'bills.';

export const notes: Notes = {
  read: (name) => localStorage.getItem(PREFIX + name),
  write: (name, text) =>
    text === null ? localStorage.removeItem(PREFIX + name) : localStorage.setItem(PREFIX + name, text),
};
