import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Field, type ValueProps } from '../../components/fields/Field';
import { Inline, layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/Services';
import { LIMITS } from '../../domain/limits';
import { checkReceipt, checkReceiptCount, type PickedReceipt } from '../../domain/receipts';
import type { Attachment } from '../../domain/records';
import { describeError } from '../../i18n/problems';
import { bestEffort, logFailure } from '../../log/log';
import { openSystemSettings } from '../../native/systemSettings';
import type { ReceiptChanges } from '../../services/receipts';
import { StoredThumbnail, Thumbnail, type ThumbnailPress } from './Thumbnail';

/** Collects additions and removals. No file is touched until the payment is saved. */
export function ReceiptsField({
  stored,
  value,
  onChange,
}: ValueProps<ReceiptChanges> & { stored: Attachment[] }): ReactElement {
  const { t } = useTranslation();
  const { receipts } = useServices().ports;
  const [error, setError] = useState<string>();
  const [cameraDenied, setCameraDenied] = useState(false);
  const [recovered, setRecovered] = useState<PickedReceipt[]>([]);
  useEffect(() => {
    void bestEffort('recover a photo', async () => {
      const photos = await receipts.recoverPhoto();
      if (photos.length > 0) setRecovered(photos);
    });
  }, [receipts]);

  const kept = stored.filter(({ id }) => !value.removedIds.includes(id));
  const count = kept.length + value.added.length;
  const isFull = count >= LIMITS.receiptsPerPayment;

  async function add(pick: () => Promise<PickedReceipt[] | 'denied'>): Promise<void> {
    setError(undefined);
    try {
      const picked = await pick();
      setCameraDenied(picked === 'denied');
      if (picked === 'denied') return;
      checkReceiptCount(count + picked.length);
      picked.forEach(checkReceipt);
      onChange({ ...value, added: [...value.added, ...picked] });
      if (picked === recovered) setRecovered([]);
    } catch (thrown) {
      logFailure('pick a receipt', thrown);
      setError(describeError(thrown));
    }
  }

  const removal = (index: number, changes: Partial<ReceiptChanges>): ThumbnailPress => ({
    name: t('receipts.removeNumber', { number: index + 1 }),
    removes: true,
    onPress: () => onChange({ ...value, ...changes }),
  });

  return (
    <Field
      optional
      label={t('receipts.label')}
      hint={t('receipts.count', { count, limit: LIMITS.receiptsPerPayment })}
      error={error}
    >
      {count > 0 && (
        <Inline wrap gap={8}>
          {kept.map((attachment, index) => (
            <StoredThumbnail
              key={attachment.id}
              attachment={attachment}
              press={removal(index, { removedIds: [...value.removedIds, attachment.id] })}
            />
          ))}
          {value.added.map((receipt, index) => (
            <Thumbnail
              key={receipt.uri}
              uri={receipt.uri}
              mimeType={receipt.mimeType}
              press={removal(kept.length + index, { added: value.added.filter((other) => other !== receipt) })}
            />
          ))}
        </Inline>
      )}
      <Inline wrap gap={8}>
        <Button
          kind="outlined"
          icon="camera"
          label={t('receipts.camera')}
          disabled={isFull}
          onPress={() => void add(receipts.takePhoto)}
          style={layout.share}
        />
        <Button
          kind="outlined"
          icon="image"
          label={t('receipts.library')}
          disabled={isFull}
          onPress={() => void add(() => receipts.pickPhotos(LIMITS.receiptsPerPayment - count))}
          style={layout.share}
        />
        <Button
          kind="outlined"
          icon="paperclip"
          label={t('receipts.file')}
          disabled={isFull}
          onPress={() => void add(receipts.pickFiles)}
          style={layout.share}
        />
      </Inline>
      {cameraDenied && (
        <Notice
          tone="soon"
          isAlert
          text={t('receipts.cameraDenied')}
          action={{
            label: t('actions.openSettings'),
            onPress: () => void bestEffort('open system settings', openSystemSettings),
          }}
        />
      )}
      {recovered.length > 0 && (
        <Notice
          tone="muted"
          text={t('receipts.recovered')}
          action={{ label: t('receipts.attachRecovered'), onPress: () => void add(async () => recovered) }}
        />
      )}
    </Field>
  );
}
