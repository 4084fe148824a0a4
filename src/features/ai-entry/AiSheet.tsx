import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { Card, Inline, RowGroup, Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { PressRow } from '../../components/Row';
import { Sheet } from '../../components/sheet/Sheet';
import { Txt } from '../../components/Txt';
import { useAiSetup, useRequestPreview } from '../../context/ai';
import { useServices } from '../../context/Services';
import { usePalette } from '../../design/theme';
import { describeProblem } from '../../i18n/problems';
import { bestEffort } from '../../log/log';
import { findUnsentBill } from '../../services/aiChecks';
import { requestDraft, setupProblem } from '../../services/aiEntry';
import { useRequest } from './useRequest';
import { useSentence } from './useSentence';
import { Waiting } from './Waiting';

export function AiSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const navigation = useNavigation();
  const palette = usePalette();
  const request = useRequest();
  const [text, setText] = useSentence();
  const [showRequest, setShowRequest] = useState(false);
  const setup = useAiSetup().data;
  const obstacle = setup && setupProblem(setup);
  const notReady = obstacle && describeProblem(obstacle);
  useEffect(() => void bestEffort('prepare AI Entry', () => ports.ai.prepare()), [ports]);

  async function send(signal: AbortSignal): Promise<void> {
    const draft = await requestDraft(ports, text, signal);
    const unsent = await findUnsentBill(ports, text, draft);
    if (signal.aborted) return;
    onClose();
    navigation.navigate('Draft', { text, draft, unsent });
  }

  function onText(typed: string): void {
    request.clear();
    setText(typed);
  }

  function openSetup(): void {
    onClose();
    navigation.navigate('AiSettings');
  }

  const sendButton = (
    <Button
      icon="send"
      label={t('ai.send')}
      disabled={request.busy || notReady !== null}
      onPress={() => request.send(send)}
    />
  );
  return (
    <Sheet title={t('ai.title')} action={sendButton} onClose={onClose}>
      {notReady && <Notice tone="soon" text={notReady} action={{ label: t('ai.setUp'), onPress: openSetup }} />}
      <TextField
        multiline
        label={t('ai.text')}
        hint={t('ai.textHint')}
        value={text}
        onChange={onText}
        readOnly={request.busy}
      />
      {request.busy && <Waiting onCancel={request.cancel} />}
      {request.problem && (
        <Notice
          tone="overdue"
          isAlert
          text={request.problem}
          action={request.needsSettings ? { label: t('ai.openSettings'), onPress: openSetup } : undefined}
        />
      )}
      {text === '' && (
        <Stack gap={8}>
          <Txt variant="label">{t('ai.examplesTitle')}</Txt>
          <RowGroup>
            {t('ai.examples', { returnObjects: true }).map((example) => (
              <PressRow
                key={example}
                name={example}
                leading={<Icon name="corner-left-up" color={palette.primary} />}
                onPress={() => onText(example)}
              >
                <Txt>{example}</Txt>
              </PressRow>
            ))}
          </RowGroup>
        </Stack>
      )}
      <Inline wrap spread>
        <Button
          kind="text"
          icon={showRequest ? 'eye-off' : 'eye'}
          label={t(showRequest ? 'ai.hideRequest' : 'ai.showRequest')}
          onPress={() => setShowRequest(!showRequest)}
        />
        {text !== '' && !request.busy && <Button kind="text" label={t('ai.clear')} onPress={() => onText('')} />}
      </Inline>
      {showRequest && <RequestPreview text={text} />}
    </Sheet>
  );
}

function RequestPreview({ text }: { text: string }): ReactElement | undefined {
  const { t } = useTranslation();
  const preview = useRequestPreview(text).data;
  return (
    preview && (
      <Card gap={8} role="region" aria-label={t('ai.request')}>
        <Txt variant="label" selectable>{`POST ${preview.url}`}</Txt>
        <Txt variant="caption" selectable>
          {t('ai.requestHead', { model: preview.body.model })}
        </Txt>
        {[...preview.body.messages].reverse().map(({ role, content }) => (
          <Stack key={role} gap={2}>
            <Txt variant="label">{t(`ai.roles.${role}`)}</Txt>
            <Txt variant="caption" color="muted" selectable>
              {content}
            </Txt>
          </Stack>
        ))}
      </Card>
    )
  );
}
