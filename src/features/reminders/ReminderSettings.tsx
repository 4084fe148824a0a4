import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { CalendarField } from '../../components/fields/CalendarField';
import { OffsetsField } from '../../components/fields/choices';
import { Toggle } from '../../components/fields/Toggle';
import { Card, Section } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useRecords } from '../../context/queries';
import { useServices } from '../../context/Services';
import type { Settings } from '../../domain/records';
import { bestEffort } from '../../log/log';
import type { ReminderPermission } from '../../native/contracts/reminders';
import { openSystemSettings } from '../../native/systemSettings';
import { askToRemind } from '../../services/reminders';

function usePermission(): ReminderPermission | undefined {
  return useRecords(['permission'], (ports) => ports.reminders.permissionStatus()).data;
}

function onSystemSettings(): void {
  void bestEffort('open system settings', openSystemSettings);
}

/** At the top of Settings, while notifications are denied. */
export function DeniedBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (usePermission() !== 'denied') return null;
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
  const permission = usePermission();
  const onAllow = (): void => void askToRemind(ports);
  const systemLink = { label: t('actions.openSettings'), onPress: onSystemSettings };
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
        {settings.remindersEnabled && (
          <OffsetsField
            label={t('bill.remindOn')}
            value={settings.reminderOffsets}
            onChange={(reminderOffsets) => onChange({ reminderOffsets })}
          />
        )}
        <CalendarField
          mode="time"
          label={t('reminders.time')}
          value={settings.reminderTime}
          onChange={(reminderTime) => reminderTime && onChange({ reminderTime })}
        />
        <Toggle
          label={t('reminders.nudge')}
          hint={t('reminders.nudgeHint')}
          value={settings.overdueNudge}
          onChange={(overdueNudge) => onChange({ overdueNudge })}
        />
      </Card>
      {Platform.OS === 'android' && permission === 'granted' && (
        <Notice tone="muted" text={t('reminders.androidLate')} action={systemLink} />
      )}
    </Section>
  );
}
