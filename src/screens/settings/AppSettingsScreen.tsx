import {AppText} from '../../components/AppText';
import {PageScrollView} from '../../components/PageScrollView';
import {ScreenLayout} from '../../components/ScreenLayout';
import {TitleHeader} from '../../components/TitleHeader';
import {useDeals} from '../../contexts/DealsContext';
import {useServices} from '../../contexts/ServicesContext';
import {useSettings} from '../../contexts/SettingsContext';
import {formatInputPercent, formatMultiple} from '../../utils/formatters';
import {useDealFileExport} from '../common/useDealFileExport';
import {useRootNavigation} from '../common/useRootNavigation';
import {CurrencyCard} from './CurrencyCard';
import {SettingsGroup} from './SettingsGroup';
import {SettingsRow} from './SettingsRow';
import {SubscriptionGroup} from './SubscriptionGroup';

export function AppSettingsScreen() {
  const navigation = useRootNavigation();
  const {appVersion} = useServices();
  const {targets} = useSettings();
  const {deals} = useDeals();
  const {exportFile, notesSheet} = useDealFileExport(deals, 'Perdoor deals');

  return (
    <ScreenLayout
      header={
        <TitleHeader title="Settings" subtitle="No account, no tracking" />
      }>
      <PageScrollView>
        <SubscriptionGroup />
        <SettingsGroup>
          <SettingsRow
            icon="options-outline"
            label="Default assumptions"
            onPress={() => navigation.navigate('DefaultAssumptions')}
          />
          <SettingsRow
            icon="flag-outline"
            label="Targets"
            accessory={
              <AppText color="secondaryText">
                {formatInputPercent(targets.targetIrrPct)} ·{' '}
                {formatMultiple(targets.targetDscr)}
              </AppText>
            }
            onPress={() => navigation.navigate('Targets')}
          />
        </SettingsGroup>
        <CurrencyCard />
        <SettingsGroup>
          <SettingsRow
            icon="share-outline"
            label="Export all deals"
            description="Your backup, and the way to a new phone"
            opensScreen={false}
            isDisabled={deals.length === 0}
            onPress={exportFile}
          />
          <SettingsRow
            icon="calculator-outline"
            label="How returns are calculated"
            onPress={() => navigation.navigate('Method')}
          />
          <SettingsRow
            icon="shield-checkmark-outline"
            label="Privacy and terms"
            onPress={() => navigation.navigate('Legal', {page: 'privacy'})}
          />
        </SettingsGroup>
        <AppText variant="caption" color="secondaryText" align="center">
          Perdoor {appVersion}
        </AppText>
      </PageScrollView>
      {notesSheet}
    </ScreenLayout>
  );
}
