import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Scroll } from '../../components/Screen';
import type { HomeOverview } from '../../services/home';
import type { HomeLimits } from '../../services/homeSections/settled';
import { NoBills } from '../bills/NoBills';
import { CatchUpQuestions } from '../series/CatchUpQuestions';
import { Autopaid, ToConfirm } from './Autopaid';
import { BillSection, SectionRows } from './BillSection';
import { Headline } from './Headline';
import { NextUp } from './NextUp';
import { BackupPrompt, CatchUpFailed, PaydayOffer, PrematurePayments } from './notices';
import type { OpenRowsProps } from './rows';

interface HomeScreenProps extends OpenRowsProps {
  onMore: (list: keyof HomeLimits) => void;
}

const LowerSections = memo(function LowerSections({ overview, onPay }: OpenRowsProps): ReactElement {
  return (
    <>
      {overview.sections.slice(1).map((section) => (
        <BillSection key={section.name} overview={overview} section={section}>
          <SectionRows overview={overview} section={section} onPay={onPay} />
        </BillSection>
      ))}
      {overview.needsBackup && <BackupPrompt />}
    </>
  );
});

export const HomeScreen = memo(function HomeScreen({ overview, onPay, onMore }: HomeScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // What lies past the first screenful follows it, at launch and after each change.
  const below = useDeferredValue<HomeOverview | null>(overview, null);
  if (overview.isEmpty) {
    return (
      <NoBills onAddBill={() => navigation.navigate('BillForm')}>
        <Button kind="text" label={t('home.haveRecords')} onPress={() => navigation.navigate('Data')} />
      </NoBills>
    );
  }

  const [first] = overview.sections;
  return (
    <Scroll>
      <CatchUpQuestions />
      {overview.catchUpFailed && <CatchUpFailed />}
      {overview.prematureCount > 0 && <PrematurePayments count={overview.prematureCount} />}
      <Headline overview={overview} />
      {overview.offersPaydays && <PaydayOffer />}
      {overview.autopaid.count > 0 && <Autopaid overview={overview} onMore={() => onMore('autopaid')} />}
      {overview.toConfirm.count > 0 && <ToConfirm overview={overview} onMore={() => onMore('toConfirm')} />}
      {overview.nextUp && <NextUp key={overview.nextUp.id} overview={overview} bill={overview.nextUp} onPay={onPay} />}
      {first && (
        <BillSection overview={overview} section={first}>
          {below?.sections[0] && <SectionRows overview={below} section={below.sections[0]} onPay={onPay} />}
        </BillSection>
      )}
      {below && <LowerSections overview={below} onPay={onPay} />}
    </Scroll>
  );
});
