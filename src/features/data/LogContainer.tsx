import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup, Stack } from '../../components/layout';
import { Screen, Scroll } from '../../components/Screen';
import { EmptyState } from '../../components/states';
import { Txt } from '../../components/Txt';
import { useServices } from '../../context/Services';
import { GUTTER } from '../../design/tokens';
import { outgoingFile } from '../../formats/files';
import { sentence } from '../../i18n/format';
import { readLog } from '../../log/log';
import { PinnedJobReport } from './JobReport';
import { formatMoment } from './moments';
import { useHandOver } from './useHandOver';
import { useJob, type Report } from './useJob';

const FIRST_SHOWN = 20;

export function LogContainer(): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  const handOver = useHandOver();
  const job = useJob();
  const [entries] = useState(() => [...readLog()].reverse());
  const [shown, setShown] = useState(FIRST_SHOWN);

  async function share(): Promise<Report | null> {
    const text = entries.map(({ at, step, cause }) => `${at}\t${step}\t${cause}\n`).join('');
    const delivery = await handOver([outgoingFile(`bills-log-${today}.txt`, 'text/plain', text)]);
    return delivery === 'saved' ? { text: t('log.saved') } : null;
  }

  return (
    <Screen title={t('log.title')}>
      <PinnedJobReport job={job} />
      <Scroll>
        {entries.length === 0 ? (
          <EmptyState icon="check-circle" title={t('log.none')} text={t('log.about')} />
        ) : (
          <>
            <Txt color="muted">{t('log.about')}</Txt>
            <Button
              kind="tonal"
              icon="share"
              label={t('log.share')}
              disabled={job.busy}
              onPress={() => job.run(share)}
            />
            <RowGroup>
              {entries.slice(0, shown).map(({ at, step, cause }, index) => (
                <Stack key={index} gap={2} accessible style={styles.entry}>
                  <Txt variant="strong">{sentence(step)}</Txt>
                  <Txt variant="caption" selectable>
                    {cause}
                  </Txt>
                  <Txt variant="caption" color="muted">
                    {formatMoment(at)}
                  </Txt>
                </Stack>
              ))}
            </RowGroup>
            {entries.length > shown && (
              <Button kind="text" label={t('log.earlier')} onPress={() => setShown(Infinity)} />
            )}
          </>
        )}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ entry: { paddingHorizontal: GUTTER, paddingVertical: 12 } });
