import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowFold } from '../../components/BelowFold';
import { CURRENCY_OPTIONS, SelectField } from '../../components/fields/SelectField';
import { Card, RowGroup, Section } from '../../components/layout';
import { LinkRow } from '../../components/Row';
import { Scroll } from '../../components/Screen';
import type { Settings } from '../../domain/records';
import { DeniedBanner, ReminderSettings } from '../reminders/ReminderSettings';
import { DisplaySettings } from './DisplaySettings';

const DUE_SOON_CHOICES = [1, 3, 5, 7, 10, 14, 21, 30, 60];

interface SettingsScreenProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
  onOpen: (page: 'Categories' | 'Data' | 'AiSettings' | 'Privacy' | 'Paydays' | 'Lock') => void;
}

export function SettingsScreen({ settings, onChange, onOpen }: SettingsScreenProps): ReactElement {
  const { t } = useTranslation();
  const windows = [...new Set([...DUE_SOON_CHOICES, settings.dueSoonDays])].sort((a, b) => a - b);
  return (
    <Scroll>
      <DeniedBanner />
      <RowGroup>
        <LinkRow
          icon="database"
          title={t('data.title')}
          caption={t('settings.dataHint')}
          onPress={() => onOpen('Data')}
        />
        <LinkRow
          icon="briefcase"
          title={t('settings.paydays')}
          caption={t('settings.paydaysHint')}
          onPress={() => onOpen('Paydays')}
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
          title={t('settings.lock')}
          caption={t('settings.lockHint')}
          onPress={() => onOpen('Lock')}
        />
        <LinkRow
          icon="shield"
          title={t('privacy.title')}
          caption={t('settings.privacyHint')}
          onPress={() => onOpen('Privacy')}
        />
      </RowGroup>

      <ReminderSettings settings={settings} onChange={onChange} />
      <BelowFold>
        <Section title={t('settings.general')}>
          <Card gap={16}>
            <DisplaySettings />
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
      </BelowFold>
    </Scroll>
  );
}
