import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { useRecords } from '../../context/queries';
import { loadHome } from '../../services/home';
import { HomeScreen } from './HomeScreen';

export function HomeContainer({ onAiEntry }: { onAiEntry: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useRecords(['home'], loadHome);
  const openBill = useCallback((id: string) => navigation.navigate('Bill', { id }), [navigation]);
  const aiButton = home.data?.settings.aiEnabled && (
    <Button kind="band" icon="message-square" label={t('ai.title')} onPress={onAiEntry} />
  );

  return (
    <Screen isTab title={t('appName')} action={aiButton}>
      <Loaded query={home}>
        {(overview) => (
          <HomeScreen
            overview={overview}
            onOpenBill={openBill}
            onAddBill={() => navigation.navigate('BillForm')}
            onOpenData={() => navigation.navigate('Data')}
            onSeeAll={(filter) => navigation.navigate('Tabs', { screen: 'Bills', params: { filter: { ...filter } } })}
          />
        )}
      </Loaded>
    </Screen>
  );
}
