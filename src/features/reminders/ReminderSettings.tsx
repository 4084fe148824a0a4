import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarField } from '../../components/fields/CalendarField';
import { OffsetsField } from '../../components/fields/choices';
import { Toggle } from '../../components/fields/Toggle';
import { Card, Section } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useRemindersOverview } from '../../context/reminders';
import { useServices } from '../../context/Services';
import type { Settings } from '../../domain/records';
import { bestEffort } from '../../log/log';
import { asksForExactAlarms, openAlarmSettings, openSystemSettings } from '../../native/systemSettings';
import { askToRemind, syncReminders } from '../../services/reminders';
import { NextReminders } from './NextReminders';

function onSystemSettings(): void {
  void bestEffort('open system settings', openSystemSettings);
}

/** At the top of Settings, while notifications are denied. */
export function DeniedBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useRemindersOverview()?.permission !== 'denied') return null;
  return (
    <Notice
      tone="soon"
      text={t('reminders.denied')}
      action={{ label: t('actions.openSettings'), onPress: onSystemSettings }}
    />
  );
}

export function ReminderSettings({
  settings,
  onChange,
}: {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const { permission, hasCustom, next = [] } = useRemindersOverview() ?? {};
  const onAllow = (): void => void askToRemind(ports);
  const isOff = !settings.remindersEnabled;
  // The time and the nudge also govern bills with custom reminders.
  const shared = isOff && { disabled: !hasCustom, hint: t(hasCustom ? 'reminders.customOnly' : 'reminders.noEffect') };

  function onAlarmSettings(): void {
    // Alarms that are already set stay inexact until they are set again.
    void bestEffort('open alarm settings', openAlarmSettings).then(() => syncReminders(ports, { afresh: true }));
  }

  return (
    <Section title={t('reminders.title')}>
      {permission === 'unavailable' && <Notice tone="muted" text={t('reminders.unavailable')} />}
      {permission === 'undetermined' && (
        <Notice
          tone="muted"
          text={t('reminders.undetermined')}
          action={{ label: t('reminders.allow'), onPress: onAllow }}
        />
      )}
      <Card gap={16}>
        <Toggle
          label={t('reminders.global')}
          hint={t('reminders.globalHint')}
          value={settings.remindersEnabled}
          onChange={(remindersEnabled) => onChange({ remindersEnabled })}
        />
        <OffsetsField
          label={t('reminders.offsets')}
          disabled={isOff}
          hint={isOff ? t('reminders.noEffect') : undefined}
          value={settings.reminderOffsets}
          onChange={(reminderOffsets) => onChange({ reminderOffsets })}
        />
        <CalendarField
          mode="time"
          label={t('reminders.time')}
          value={settings.reminderTime}
          onChange={(reminderTime) => reminderTime && onChange({ reminderTime })}
          {...shared}
        />
        <Toggle
          label={t('reminders.nudge')}
          hint={t('reminders.nudgeHint')}
          value={settings.overdueNudge}
          onChange={(overdueNudge) => onChange({ overdueNudge })}
          {...shared}
        />
      </Card>
      {permission === 'granted' && <NextReminders next={next} time={settings.reminderTime} />}
      {asksForExactAlarms() && permission === 'granted' && (
        <Notice
          tone="muted"
          text={t('reminders.androidLate')}
          action={{ label: t('reminders.exactAlarms'), onPress: onAlarmSettings }}
        />
      )}
    </Section>
  );
}
