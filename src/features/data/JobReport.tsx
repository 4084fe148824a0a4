import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Pinned } from '../../components/Screen';
import { InBar } from '../../components/Txt';
import type { Job } from './useJob';

export function JobReport({ job: { step, cancel, report } }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  if (!step) return report && <Notice tone="primary" isAlert {...report} />;
  return (
    <Stack gap={8}>
      <Progress step={step} />
      {cancel && <Button kind="outlined" label={t('actions.cancel')} onPress={cancel} />}
    </Stack>
  );
}

export function PinnedJobReport({ job }: { job: Job }): ReactElement | null {
  return (
    (job.step ?? job.report) && (
      <Pinned>
        {/* It does not scroll, so its text must not grow to fill the screen. */}
        <InBar>
          <JobReport job={job} />
        </InBar>
      </Pinned>
    )
  );
}
