import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, Stack } from '../../components/layout';
import { showToast } from '../../components/Toasts';
import { Heading, Txt } from '../../components/Txt';
import { toastProblem, useAction } from '../../components/useAction';
import { useServices } from '../../context/Services';
import { formatDay, formatTime } from '../../i18n/format';
import { sendTestReminder, type NextReminder } from '../../services/remindersOverview';

export function NextReminders({ next, time }: { next: NextReminder[]; time: string }): ReactElement {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const action = useAction(toastProblem);

  async function sendTest(): Promise<void> {
    await sendTestReminder(ports);
    showToast({ text: t('reminders.test.sent') });
  }

  return (
    <Card gap={14}>
      <Heading level={3} variant="strong">
        {t('reminders.next')}
      </Heading>
      {next.length === 0 && <Txt color="muted">{t('reminders.noneNext')}</Txt>}
      {next.map(({ day, title, body }) => (
        <Stack key={day} gap={2} accessible>
          <Txt variant="caption" color="primary">
            {t('reminders.moment', { day: formatDay(day, today), time: formatTime(time) })}
          </Txt>
          <Txt variant="label">{title}</Txt>
          <Txt variant="caption" color="muted">
            {body}
          </Txt>
        </Stack>
      ))}
      <Button kind="outlined" icon="bell" label={t('reminders.test.send')} onPress={() => action.run(sendTest)} />
    </Card>
  );
}
