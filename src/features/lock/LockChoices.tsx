import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { OneOf } from '../../components/fields/choices';
import { Toggle } from '../../components/fields/Toggle';
import { Card } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { LOCK_AFTER_MINUTES, type LockSettings } from '../../domain/lock';

interface LockChoicesProps {
  settings: LockSettings;
  hasPasscode: boolean;
  onChange: (changes: Partial<LockSettings>) => void;
}

export function LockChoices({ settings, hasPasscode, onChange }: LockChoicesProps): ReactElement {
  const { t } = useTranslation();
  const delays = LOCK_AFTER_MINUTES.map((count) => ({
    value: count,
    label: count === 0 ? t('lock.atOnce') : t('lock.minutes', { count }),
  }));
  return (
    <>
      {!hasPasscode && (
        <Notice tone="soon" text={t(settings.enabled ? 'lock.passcodeRemoved' : 'lock.needsPasscode')} />
      )}
      <Card>
        <Toggle
          label={t('lock.switch')}
          hint={t('lock.switchHint')}
          value={settings.enabled}
          onChange={(enabled) => onChange({ enabled })}
        />
      </Card>
      {settings.enabled && (
        <Card gap={16}>
          <OneOf
            label={t('lock.after')}
            options={delays}
            value={settings.afterMinutes}
            onChange={(afterMinutes) => onChange({ afterMinutes })}
          />
          <Toggle
            label={t('lock.details')}
            hint={t('lock.detailsHint')}
            value={settings.detailedReminders}
            onChange={(detailedReminders) => onChange({ detailedReminders })}
          />
        </Card>
      )}
      <Notice tone="muted" text={t(Platform.OS === 'android' ? 'lock.extentAndroid' : 'lock.extent')} />
    </>
  );
}
