import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { CalendarField } from '../../components/fields/CalendarField';
import { OffsetsField } from '../../components/fields/choices';
import { CURRENCY_OPTIONS, SelectField } from '../../components/fields/SelectField';
import { Toggle } from '../../components/fields/Toggle';
import { Card, RowGroup, Section } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { LinkRow } from '../../components/Row';
import { Scroll } from '../../components/Screen';
import type { Settings } from '../../domain/records';
import type { ReminderPermission } from '../../native/contracts';

const DUE_SOON_CHOICES = [1, 3, 5, 7, 10, 14, 21, 30, 60];

interface SettingsScreenProps {
  settings: Settings;
  permission: ReminderPermission | undefined;
  onChange: (changes: Partial<Settings>) => void;
  onAllow: () => void;
  onSystemSettings: () => void;
  onOpen: (page: 'Categories' | 'Data' | 'AiSettings' | 'Privacy') => void;
}

export function SettingsScreen({
  settings,
  permission,
  onChange,
  onAllow,
  onSystemSettings,
  onOpen,
}: SettingsScreenProps): ReactElement {
  const { t } = useTranslation();
  const systemLink = { label: t('actions.openSettings'), onPress: onSystemSettings };
  const windows = [...new Set([...DUE_SOON_CHOICES, settings.dueSoonDays])].sort((a, b) => a - b);
  return (
    <Scroll>
      {permission === 'denied' && <Notice tone="soon" text={t('reminders.denied')} action={systemLink} />}
      <RowGroup>
        <LinkRow
          icon="database"
          title={t('data.title')}
          caption={t('settings.dataHint')}
          onPress={() => onOpen('Data')}
        />
        <LinkRow
          icon="tag"
          title={t('categories.title')}
          caption={t('settings.categoriesHint')}
          onPress={() => onOpen('Categories')}
        />
        <LinkRow
          icon="message-square"
          title={t('ai.title')}
          caption={t(settings.aiEnabled ? 'settings.on' : 'settings.off')}
          onPress={() => onOpen('AiSettings')}
        />
        <LinkRow
          icon="lock"
          title={t('privacy.title')}
          caption={t('settings.privacyHint')}
          onPress={() => onOpen('Privacy')}
        />
      </RowGroup>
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
      <Section title={t('settings.general')}>
        <Card gap={16}>
          <SelectField
            label={t('settings.dueSoon')}
            hint={t('settings.dueSoonHint')}
            options={windows.map((count) => ({ value: String(count), label: t('counts.days', { count }) }))}
            value={String(settings.dueSoonDays)}
            onChange={(days) => onChange({ dueSoonDays: Number(days) })}
          />
          <SelectField
            label={t('settings.currency')}
            hint={t('settings.currencyHint')}
            options={CURRENCY_OPTIONS}
            value={settings.currency}
            onChange={(currency) => onChange({ currency })}
          />
        </Card>
      </Section>
    </Scroll>
  );
}
