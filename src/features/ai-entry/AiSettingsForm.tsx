import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { FormText } from '../../components/fields/bound';
import { SelectField } from '../../components/fields/SelectField';
import { Toggle } from '../../components/fields/Toggle';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { FormScreen, useFormFlow } from '../../components/FormScreen';
import { Card, Inline, layout, Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toasts';
import { Txt } from '../../components/Txt';
import { toastProblem, useAction } from '../../components/useAction';
import { useServices } from '../../context/Services';
import type { Settings } from '../../domain/records';
import { PROVIDERS, readEndpoint } from '../../formats/ai/endpoint';
import { aiSettingsSchema, type AiSettingsInput, type AiSettingsValues } from '../../formats/ai/settingsForm';
import { saveAiSetup, testConnection, type AiSetup } from '../../services/aiEntry';
import { removeApiKey } from '../../services/apiKey';
import { updateSettings } from '../../services/settings';
import { useRequest } from './useRequest';
import { Waiting } from './Waiting';

const CUSTOM = 'custom';
const PLAIN_TEXT = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The switch and Remove act at once; the fields are stored by Save and by Test. */
export function AiSettingsForm({ initial, setup }: { initial: Settings; setup: AiSetup }): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const request = useRequest();
  const switching = useAction(toastProblem);
  const removing = useAction(toastProblem);
  const [works, setWorks] = useState(false);
  const defaultValues: AiSettingsValues = {
    provider: initial.aiProvider,
    endpoint: initial.aiBaseUrl,
    model: initial.aiModel,
    apiKey: '',
  };
  const { control, handleSubmit, formState, setValue, reset } = useValidatedForm(aiSettingsSchema, defaultValues);
  const flow = useFormFlow(formState.isDirty);
  const [typedUrl, typedKey] = useWatch({ control, name: ['endpoint', 'apiKey'] });
  const endpoint = readEndpoint(typedUrl);
  const {
    settings: { aiEnabled },
    keyOrigin,
  } = setup;

  async function switchTo(on: boolean): Promise<void> {
    const message = t('ai.consent', { recipient: endpoint.ok ? endpoint.value.host : t('ai.yourProvider') });
    if (on && !(await confirm({ title: t('ai.consentTitle'), message, confirm: t('ai.turnOn') }))) return;
    request.cancel();
    await updateSettings(ports, { aiEnabled: on });
  }

  async function store(input: AiSettingsInput): Promise<void> {
    await saveAiSetup(ports, input);
    reset({ provider: input.provider, endpoint: input.endpoint.baseUrl, model: input.model, apiKey: '' });
  }

  async function save(input: AiSettingsInput): Promise<void> {
    await store(input);
    flow.finish(navigation.goBack);
    showToast({ text: t('ai.saved') });
  }

  function test(signal: AbortSignal): Promise<void> {
    setWorks(false);
    return handleSubmit(async (input) => {
      await store(input);
      await testConnection(ports, signal);
      setWorks(true);
    })();
  }

  const providers = [
    { value: '', label: t('ai.chooseProvider') },
    ...PROVIDERS.map(({ id, name }) => ({ value: id, label: name })),
    { value: CUSTOM, label: t('ai.customProvider') },
  ];
  const keyIsElsewhere = keyOrigin !== null && endpoint.ok && endpoint.value.origin !== keyOrigin && typedKey === '';
  const keyPlace = t(Platform.OS === 'web' ? 'ai.keyHintBrowser' : 'ai.keyHint');
  const hasNothingToStore = !formState.isDirty && !aiEnabled;

  return (
    <FormScreen
      labels={{ title: t('ai.title'), cancel: t('actions.close') }}
      flow={flow}
      onSave={hasNothingToStore ? async () => flow.finish(navigation.goBack) : handleSubmit(save)}
    >
      <Card>
        <Toggle
          label={t('ai.title')}
          hint={t('ai.toggleHint')}
          value={aiEnabled}
          onChange={(on) => switching.run(() => switchTo(on))}
        />
      </Card>
      <Controller
        control={control}
        name="provider"
        render={(c) => (
          <SelectField<string>
            label={t('ai.provider')}
            options={providers}
            value={providers.some(({ value }) => value === c.field.value) ? c.field.value : CUSTOM}
            onChange={(id) => {
              c.field.onChange(id);
              const known = PROVIDERS.find((provider) => provider.id === id);
              if (known) setValue('endpoint', known.baseUrl, { shouldDirty: true, shouldValidate: true });
            }}
          />
        )}
      />
      <FormText
        control={control}
        name="endpoint"
        {...PLAIN_TEXT}
        inputMode="url"
        label={t('ai.baseUrl')}
        hint={endpoint.ok ? t('ai.recipient', { host: endpoint.value.host }) : t('ai.baseUrlHint')}
      />
      <FormText control={control} name="model" {...PLAIN_TEXT} label={t('ai.model')} hint={t('ai.modelHint')} />
      <FormText
        control={control}
        name="apiKey"
        {...PLAIN_TEXT}
        secureTextEntry
        label={t('ai.apiKey')}
        placeholder={keyOrigin ? t('ai.keyMask') : undefined}
        hint={keyOrigin ? `${t('ai.keyStored', { origin: keyOrigin })} ${keyPlace}` : keyPlace}
      />
      {keyIsElsewhere && <Notice tone="soon" text={t('ai.keyElsewhere', { origin: keyOrigin })} />}
      <Stack gap={8}>
        {request.busy && <Waiting onCancel={request.cancel} />}
        {request.problem && <Notice tone="overdue" isAlert text={request.problem} />}
        {works && !formState.isDirty && keyOrigin !== null && <Notice tone="primary" isAlert text={t('ai.testOk')} />}
        <Inline wrap gap={8}>
          <Button
            kind="tonal"
            label={t('ai.test')}
            disabled={!aiEnabled || request.busy}
            onPress={() => request.send(test)}
            style={layout.share}
          />
          {keyOrigin !== null && (
            <Button
              kind="danger"
              label={t('ai.removeKey')}
              onPress={() => removing.run(() => removeApiKey(ports))}
              style={layout.share}
            />
          )}
        </Inline>
        <Txt variant="caption" color="muted">
          {t(aiEnabled ? 'ai.testHint' : 'ai.testOff')}
        </Txt>
      </Stack>
    </FormScreen>
  );
}
