import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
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
import { readEndpoint } from '../../formats/ai/endpoint';
import { aiSettingsSchema, type AiSettingsInput } from '../../formats/ai/settingsForm';
import { saveAiSetup, testConnection, turnOnAi, type AiSetup } from '../../services/aiEntry';
import { removeApiKey } from '../../services/apiKey';
import { updateSettings } from '../../services/settings';
import { InSight } from './InSight';
import { ProviderFields } from './ProviderFields';
import { useRequest } from './useRequest';
import { forgetSentence } from './useSentence';
import { Waiting } from './Waiting';

/** The switch and Remove act at once; the fields are stored by Save and by Test. */
export function AiSettingsForm({ initial, setup }: { initial: Settings; setup: AiSetup }): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const request = useRequest();
  const action = useAction(toastProblem);
  const form = useValidatedForm(aiSettingsSchema, {
    provider: initial.aiProvider,
    endpoint: initial.aiBaseUrl,
    model: initial.aiModel,
    apiKey: '',
  });
  const { control, handleSubmit, formState } = form;
  const flow = useFormFlow(formState.isDirty);
  const [provider, typedUrl, typedKey] = useWatch({ control, name: ['provider', 'endpoint', 'apiKey'] });
  const reading = readEndpoint(typedUrl);
  const endpoint = reading.ok ? reading.value : null;
  const { aiEnabled } = setup.settings;
  const { keyOrigin } = setup;

  // Test's outcome says nothing about settings that were edited since.
  const onEdited = useEffectEvent(request.clear);
  useEffect(() => {
    if (formState.isDirty) onEdited();
  }, [formState.isDirty]);

  async function turnOn(): Promise<void> {
    if (typedUrl.trim() && !(await form.trigger('endpoint', { shouldFocus: true }))) return;
    const message = endpoint ? t('ai.consent', { host: endpoint.host }) : t('ai.consentWithoutAddress');
    if (!(await confirm({ title: t('ai.consentTitle'), message, confirm: t('ai.turnOn') }))) return;
    await turnOnAi(ports, provider, endpoint);
    forgetSentence(ports);
    form.reset({ ...formState.defaultValues, provider, endpoint: typedUrl }, { keepValues: true });
  }

  function turnOff(): Promise<void> {
    request.clear();
    return updateSettings(ports, { aiEnabled: false });
  }

  async function removeKey(): Promise<void> {
    if (keyOrigin === null) return;
    const message = t('ai.removeKeyMessage', { origin: keyOrigin });
    if (!(await confirm({ title: t('ai.removeKeyTitle'), message, confirm: t('ai.remove'), destructive: true })))
      return;
    request.clear();
    await removeApiKey(ports);
  }

  async function store(input: AiSettingsInput): Promise<void> {
    await saveAiSetup(ports, input);
    form.reset({ provider: input.provider, endpoint: input.endpoint.baseUrl, model: input.model, apiKey: '' });
  }

  async function save(input: AiSettingsInput): Promise<void> {
    await store(input);
    flow.finish(navigation.goBack);
    showToast({ text: t('ai.saved') });
  }

  function test(input: AiSettingsInput): void {
    request.send(async (signal) => {
      await store(input);
      await testConnection(ports, signal);
    });
  }

  const keyIsElsewhere = keyOrigin !== null && endpoint !== null && endpoint.origin !== keyOrigin && typedKey === '';
  const outcome = request.succeeded ? t('ai.testOk') : request.problem;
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
          onChange={(on) => action.run(on ? turnOn : turnOff)}
        />
      </Card>
      <ProviderFields form={form} hasKey={keyOrigin !== null} />
      {/* Whatever comes and goes is below the buttons, so that neither moves under a finger. */}
      <Stack gap={8}>
        <Inline wrap gap={8}>
          <Button
            kind="tonal"
            label={t('ai.test')}
            disabled={!aiEnabled || request.busy}
            onPress={handleSubmit(test, request.clear)}
            style={layout.share}
          />
          <Button
            kind="danger"
            label={t('ai.removeKey')}
            disabled={keyOrigin === null}
            onPress={() => action.run(removeKey)}
            style={layout.share}
          />
        </Inline>
        {request.busy && (
          <InSight>
            <Waiting onCancel={request.cancel} />
          </InSight>
        )}
        {outcome && (
          <InSight>
            <Notice tone={request.succeeded ? 'primary' : 'overdue'} isAlert text={outcome} />
          </InSight>
        )}
        {keyIsElsewhere && !request.problem && (
          <Notice tone="soon" text={t('ai.keyElsewhere', { origin: keyOrigin })} />
        )}
        <Txt variant="caption" color="muted">
          {t(aiEnabled ? 'ai.testHint' : 'ai.testOff')}
        </Txt>
        <Txt variant="caption" color="muted" aria-live="polite">
          {keyOrigin === null ? t('ai.noKeyStored') : t('ai.keyStored', { origin: keyOrigin })}
        </Txt>
      </Stack>
    </FormScreen>
  );
}
