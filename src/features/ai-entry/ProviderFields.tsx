import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { FormText } from '../../components/fields/bound';
import { SelectField } from '../../components/fields/SelectField';
import { Notice } from '../../components/Notice';
import { ownServer, PROVIDERS, readEndpoint } from '../../formats/ai/endpoint';
import type { AiSettingsInput, AiSettingsValues } from '../../formats/ai/settingsForm';

const CUSTOM = 'custom';
const PLAIN_TEXT = { autoCapitalize: 'none', autoCorrect: false } as const;
const IS_PHONE = Platform.OS !== 'web';

interface ProviderFieldsProps {
  form: UseFormReturn<AiSettingsValues, unknown, AiSettingsInput>;
  hasKey: boolean;
}

export function ProviderFields({
  form: { control, setValue, clearErrors },
  hasKey,
}: ProviderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [provider, typedUrl] = useWatch({ control, name: ['provider', 'endpoint'] });
  const endpoint = readEndpoint(typedUrl);
  const server = ownServer(provider);
  const options = [
    { value: '', label: t('ai.chooseProvider') },
    ...PROVIDERS.map(({ id, name }) => ({ value: id, label: name })),
    { value: CUSTOM, label: t('ai.customProvider') },
  ];

  function choose(id: string): void {
    setValue('provider', id, { shouldDirty: true });
    const known = PROVIDERS.find((each) => each.id === id);
    if (!known) return;
    // On a phone, localhost is not the computer that the server runs on.
    setValue('endpoint', IS_PHONE && ownServer(id) ? '' : known.baseUrl, { shouldDirty: true });
    clearErrors('endpoint');
  }

  function addressHint(): string {
    if (!endpoint.ok) return t('ai.baseUrlHint');
    return IS_PHONE && endpoint.value.isLoopback ? t('ai.thisPhone') : t('ai.recipient', { host: endpoint.value.host });
  }

  const keyPlace = t(IS_PHONE ? 'ai.keyHint' : 'ai.keyHintBrowser');
  return (
    <>
      <SelectField<string>
        label={t('ai.provider')}
        options={options}
        value={options.some(({ value }) => value === provider) ? provider : CUSTOM}
        onChange={choose}
      />
      {IS_PHONE && server && (
        <Notice
          tone="muted"
          text={t('ai.ownServerOnPhone', { name: server.name })}
          detail={t('ai.ownServerSteps', server) + (provider === 'ollama' ? ` ${t('ai.ollamaStep')}` : '')}
        />
      )}
      <FormText
        control={control}
        name="endpoint"
        {...PLAIN_TEXT}
        inputMode="url"
        label={t('ai.baseUrl')}
        placeholder={server && 'https://computer.example.ts.net/v1'}
        hint={addressHint()}
      />
      <FormText control={control} name="model" {...PLAIN_TEXT} label={t('ai.model')} hint={t('ai.modelHint')} />
      <FormText
        control={control}
        name="apiKey"
        {...PLAIN_TEXT}
        secureTextEntry
        label={t('ai.apiKey')}
        placeholder={hasKey ? t('ai.keyMask') : undefined}
        hint={server ? `${t('ai.keyHintOwnServer')} ${keyPlace}` : keyPlace}
      />
    </>
  );
}
