import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../components/layout';
import { LinkRow } from '../../components/Row';
import { Loaded } from '../../components/states';
import { useRecentPayments } from '../../context/statistics';
import { ALL_TIME } from '../../domain/search/paymentFilter';
import { PaymentRow } from './PaymentRow';
import { QuietLine } from './QuietLine';

export const RecentPayments = memo(function RecentPayments(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('statistics.recent')}>
      <Loaded query={useRecentPayments()}>
        {(lines) =>
          lines.length > 0 ? (
            <RowGroup>
              {lines.map((line) => (
                <PaymentRow key={line.id} line={line} />
              ))}
              <LinkRow
                icon="list"
                title={t('statistics.allPayments')}
                caption={t('statistics.allPaymentsHint')}
                onPress={() => navigation.navigate('Payments', { filter: ALL_TIME })}
              />
            </RowGroup>
          ) : (
            <QuietLine text={t('statistics.noPayments')} />
          )
        }
      </Loaded>
    </Section>
  );
});
