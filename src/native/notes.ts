import { File } from 'expo-file-system';
import type { NoteName, Notes } from './contracts/notes';
import { privateFolder } from './folders';

function fileNamed(name: NoteName): File {
  return new File(privateFolder('notes'), `${name}.json`);
}

export const notes: Notes = {
  read(name) {
    const file = fileNamed(name);
    return file.exists ? file.textSync() : null;
  },
  write(name, text) {
    const file = fileNamed(name);
    if (text !== null) file.write(text);
    else if (file.exists) file.delete();
  },
};
