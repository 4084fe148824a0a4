import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { useHome } from '../../context/home';
import { FIRST_LIMITS } from '../../services/homeSections/settled';
import { HomeScreen } from './HomeScreen';

const MORE_ROWS = 30;

export function HomeContainer({ onAiEntry }: { onAiEntry: () => void }): ReactElement {
  const { t } = useTranslation();
  const [limits, setLimits] = useState(FIRST_LIMITS);
  const home = useHome(limits);
  const aiButton = home.data?.settings.aiEnabled && (
    <Button kind="band" icon="message-square" label={t('ai.title')} onPress={onAiEntry} />
  );

  return (
    <Screen isTab title={t('appName')} action={aiButton}>
      <Loaded query={home}>
        {(overview) => (
          <HomeScreen
            overview={overview}
            onMore={(list) => setLimits({ ...limits, [list]: limits[list] + MORE_ROWS })}
          />
        )}
      </Loaded>
    </Screen>
  );
}
