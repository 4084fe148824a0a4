import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OneOf } from '../../components/fields/choices';
import { optionsOf, SelectField } from '../../components/fields/SelectField';
import { toastProblem, useAction } from '../../components/useAction';
import { useDisplay } from '../../context/display';
import { useServices } from '../../context/Services';
import { APPEARANCES, LANGUAGE_NAMES, LANGUAGES } from '../../domain/display';
import { chooseDisplay } from '../../services/display';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const display = useDisplay();
  const action = useAction(toastProblem);
  return (
    <>
      <SelectField
        label={t('settings.language')}
        options={optionsOf(['system', ...LANGUAGES] as const, (each) =>
          each === 'system' ? t('settings.deviceLanguage') : LANGUAGE_NAMES[each],
        )}
        value={display.language}
        onChange={(language) => action.run(() => chooseDisplay(ports, { language }), 'language')}
      />
      <OneOf
        label={t('settings.appearance')}
        options={optionsOf(APPEARANCES, (each) => t(`settings.appearances.${each}`))}
        value={display.appearance}
        onChange={(appearance) => action.run(() => chooseDisplay(ports, { appearance }))}
      />
    </>
  );
}
