import {useEffect, useState, type ReactNode} from 'react';
import {AppState} from 'react-native';
import type {AppServices} from '../services/AppServices';
import {createAppStores, loadAppStores} from '../storage/appStores';
import {DealsContext} from './DealsContext';
import {DraftsContext} from './DraftsContext';
import {EntitlementContext} from './EntitlementContext';
import {ServicesContext} from './ServicesContext';
import {SettingsContext} from './SettingsContext';
import {AppReadyContext} from './useIsAppReady';

type Props = {
  /** Must not change while mounted: the stores keep the first value. */
  services: AppServices;
  children: ReactNode;
};

export function AppProviders({services, children}: Props) {
  const [stores] = useState(() => createAppStores(services));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    loadAppStores(stores).then(() => setIsReady(true));
  }, [stores]);

  useEffect(() => {
    stores.entitlementStore.checkEntitlement();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        stores.entitlementStore.checkEntitlement();
      }
    });
    return () => subscription.remove();
  }, [stores]);

  return (
    <ServicesContext value={services}>
      <SettingsContext value={stores.settingsStore}>
        <EntitlementContext value={stores.entitlementStore}>
          <DealsContext value={stores.dealStore}>
            <DraftsContext value={stores.draftStore}>
              <AppReadyContext value={isReady}>{children}</AppReadyContext>
            </DraftsContext>
          </DealsContext>
        </EntitlementContext>
      </SettingsContext>
    </ServicesContext>
  );
}
