import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OneOf } from '../../components/fields/choices';
import { optionsOf } from '../../components/fields/SelectField';
import { Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import type { RouteProps } from '../routes';
import { BillDraft } from './BillDraft';
import { PaymentDraft } from './PaymentDraft';

const KINDS = ['bill', 'payment'] as const;

export function DraftContainer({
  route: {
    params: { text, draft },
  },
}: RouteProps<'Draft'>): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<(typeof KINDS)[number]>(draft.action === 'record_payment' ? 'payment' : 'bill');
  const labels = { title: t(`ai.draft.${kind}`), save: t('ai.draft.confirm'), cancel: t('ai.draft.discard') };
  const intro = (
    <Stack>
      <Notice tone="muted" text={t('ai.draft.notSaved')} detail={t('ai.draft.youTyped', { text })} />
      {(draft.action === 'unclear' || draft.action === 'invalid') && (
        <>
          <Notice tone="soon" isAlert text={t(`ai.draft.${draft.action}`)} />
          <OneOf
            label={t('ai.draft.kind')}
            options={optionsOf(KINDS, (value) => t(`ai.draft.kinds.${value}`))}
            value={kind}
            onChange={setKind}
          />
        </>
      )}
    </Stack>
  );

  return kind === 'bill' ? (
    <BillDraft
      labels={labels}
      intro={intro}
      text={text}
      drafted={draft.action === 'create_bill' ? draft.bill : undefined}
    />
  ) : (
    <PaymentDraft
      labels={labels}
      intro={intro}
      text={text}
      drafted={draft.action === 'record_payment' ? draft : undefined}
    />
  );
}
