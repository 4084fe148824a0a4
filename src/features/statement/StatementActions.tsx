import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Toggle } from '../../components/fields/Toggle';
import { Card, Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../components/useAction';
import { useServices } from '../../context/Services';
import { PDF } from '../../domain/receipts';
import { outgoingFile } from '../../formats/files';
import { describeProblem } from '../../i18n/problems';
import { printer } from '../../native/printer';
import { yieldToScreen } from '../../services/progress';
import { photosIn, statementFileName, writeStatement } from '../../services/statement';
import type { StatementRecords } from '../../services/statementRecords';
import { useHandOver } from '../data/useHandOver';

export function StatementActions({ records }: { records: StatementRecords }): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const handOver = useHandOver();
  const { run, busy, problem } = useAction();
  const [wantsPhotos, setWantsPhotos] = useState(false);
  const photos = photosIn(records);
  const withPhotos = wantsPhotos && photos.count > 0 && !photos.refusal;
  const { toPdf } = printer;

  const withPage = (send: (html: string) => Promise<void>) => (): void =>
    run(async () => {
      await yieldToScreen();
      await send(await writeStatement(ports, records, { printer, withPhotos }));
    });

  async function deliver(pdf: Uint8Array): Promise<void> {
    const delivery = await handOver([outgoingFile(statementFileName(records), PDF, pdf)]);
    if (delivery === 'saved') showToast({ text: t('statement.saved') });
  }

  return (
    <>
      {photos.count > 0 && (
        <Card>
          <Toggle
            label={t('statement.withPhotos')}
            hint={photos.refusal ? describeProblem(photos.refusal) : t('statement.photos', { count: photos.count })}
            disabled={photos.refusal !== null}
            value={withPhotos}
            onChange={setWantsPhotos}
          />
        </Card>
      )}
      <Stack gap={8}>
        {toPdf && (
          <Button
            icon="share"
            label={t('statement.create')}
            disabled={busy}
            onPress={withPage((html) => toPdf(html).then(deliver))}
          />
        )}
        <Button
          kind={toPdf ? 'outlined' : 'filled'}
          icon="printer"
          label={t(toPdf ? 'statement.print' : 'statement.printOrSave')}
          disabled={busy}
          onPress={withPage(printer.print)}
        />
        {busy && <Notice tone="muted" isAlert text={t('statement.preparing')} />}
        {problem && <Notice tone="overdue" isAlert text={problem} />}
      </Stack>
    </>
  );
}
