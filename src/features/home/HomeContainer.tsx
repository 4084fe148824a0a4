import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { useHome } from '../../context/home';
import { FIRST_LIMITS, type HomeLimits } from '../../services/homeSections/settled';
import { usePayBill } from '../payments/usePayBill';
import { HomeScreen } from './HomeScreen';

const MORE_ROWS = 30;

export function HomeContainer({ onAiEntry }: { onAiEntry: () => void }): ReactElement {
  const { t } = useTranslation();
  const [limits, setLimits] = useState(FIRST_LIMITS);
  const home = useHome(limits);
  const pay = usePayBill();
  const showMore = useCallback(
    (list: keyof HomeLimits) => setLimits((shown) => ({ ...shown, [list]: shown[list] + MORE_ROWS })),
    [],
  );
  const aiButton = home.data?.settings.aiEnabled && (
    <Button kind="band" icon="message-square" label={t('ai.title')} onPress={onAiEntry} />
  );

  return (
    <Screen isTab title={t('appName')} action={aiButton}>
      <Loaded query={home}>{(overview) => <HomeScreen overview={overview} onPay={pay} onMore={showMore} />}</Loaded>
    </Screen>
  );
}
