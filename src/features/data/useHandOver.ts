import { useTranslation } from 'react-i18next';
import { useChoice } from '../../components/Confirm';
import type { OutgoingFile } from '../../formats/files';
import type { Delivery, Destination } from '../../native/contracts/documents';
import { documents } from '../../native/documents';

/** On a phone, asks where the named files should go. Resolves to null if the user backs out. */
export function useDestination(): (names: string) => Promise<Destination | null> {
  const { t } = useTranslation();
  const choose = useChoice();
  return async (names) =>
    documents.canShare
      ? choose<Destination>({
          title: t('files.whereTitle'),
          message: names,
          options: [
            { label: t('files.saveToFolder'), value: 'folder' },
            { label: t('files.share'), value: 'share' },
          ],
        })
      : 'folder';
}

/** The one way that an export leaves the app. Only "saved" may be reported as a success. */
export function useHandOver(): (files: readonly OutgoingFile[]) => Promise<Delivery> {
  const askWhere = useDestination();
  return async (files) => {
    const destination = await askWhere(files.map(({ name }) => name).join('\n'));
    return destination ? documents.send(files, destination) : 'cancelled';
  };
}
