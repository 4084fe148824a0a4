import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Inline, layout, RowGroup } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { PressRow, Tile } from '../../components/Row';
import { Txt } from '../../components/Txt';
import { toastProblem, useAction } from '../../components/useAction';
import { useServices } from '../../context/Services';
import { usePalette } from '../../design/theme';
import { catchUp } from '../../services/catchUp';
import { dismissPaydayOffer } from '../../services/paydays';
import { takeBackPrematurePayments } from '../../services/payments';
import { announce } from '../announce';

export function CatchUpFailed(): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  return (
    <Notice
      isAlert
      tone="soon"
      text={t('home.catchUpFailed')}
      detail={t('home.catchUpFailedDetail')}
      action={{ label: t('actions.retry'), onPress: () => void catchUp(ports) }}
    />
  );
}

export function PrematurePayments({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const action = useAction(toastProblem);
  const takeBack = async (): Promise<void> =>
    announce(ports, await takeBackPrematurePayments(ports), t('home.takenBack', { count }));
  return (
    <Notice
      tone="soon"
      text={t('home.premature', { count })}
      detail={t('home.prematureDetail')}
      action={{ label: t('home.takeBack'), onPress: () => action.run(takeBack) }}
    />
  );
}

export function PaydayOffer(): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const navigation = useNavigation();
  const palette = usePalette();
  const action = useAction(toastProblem);
  const [title, hint] = [t('home.paydayOffer'), t('home.paydayOfferHint')];
  return (
    <RowGroup>
      <Inline gap={0}>
        <View style={layout.grow}>
          <PressRow
            name={`${title} ${hint}`}
            leading={<Tile icon="briefcase" color={palette.primary} />}
            onPress={() => navigation.navigate('PaydayForm')}
          >
            <Txt variant="strong">{title}</Txt>
            <Txt variant="caption" color="muted">
              {hint}
            </Txt>
          </PressRow>
        </View>
        <IconButton
          icon="x"
          color="muted"
          name={t('home.dismissOf', { section: title })}
          onPress={() => action.run(() => dismissPaydayOffer(ports))}
        />
      </Inline>
    </RowGroup>
  );
}

export function BackupPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="muted"
      text={t('home.backupPrompt')}
      action={{ label: t('home.backupAction'), onPress: () => navigation.navigate('Data', { start: 'archive' }) }}
    />
  );
}
