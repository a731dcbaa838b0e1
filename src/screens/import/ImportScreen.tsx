import {useState} from 'react';
import {ActionBar} from '../../components/ActionBar';
import {ActionButton} from '../../components/ActionButton';
import {LoadingView} from '../../components/LoadingView';
import {MessageView} from '../../components/MessageView';
import {NavigationHeader} from '../../components/NavigationHeader';
import {ScreenLayout} from '../../components/ScreenLayout';
import {useDeals} from '../../contexts/DealsContext';
import {useEntitlement} from '../../contexts/EntitlementContext';
import {useRouteObjects} from '../../contexts/RouteObjectsContext';
import {useSettings} from '../../contexts/SettingsContext';
import {countFreeSlots} from '../../domain/dealLimit';
import {formatCount} from '../../utils/formatters';
import {describeImportError} from '../../utils/importMessages';
import {useFileImport} from '../common/useFileImport';
import {usePaywall} from '../common/usePaywall';
import {ImportPreview} from './ImportPreview';
import {ImportSummary} from './ImportSummary';
import {useImportState} from './useImportState';

export function ImportScreen() {
  const [incomingFile] = useState(useRouteObjects().incomingFile.getValue);
  const {importState, isImporting, startImport} = useImportState(incomingFile);
  const {currencySymbol} = useSettings();
  const {isPro} = useEntitlement();
  const savedCount = useDeals().deals.length;
  const {pickFile} = useFileImport();
  const openPaywall = usePaywall();
  const fileName = incomingFile?.name ?? null;
  const header = <NavigationHeader title="Import" backLabel="Cancel" />;

  if (importState.status === 'reading') {
    return (
      <ScreenLayout header={header}>
        <LoadingView label="Reading the file" />
      </ScreenLayout>
    );
  }

  if (importState.status === 'failed') {
    return (
      <ScreenLayout header={header}>
        <MessageView
          icon="alert-circle-outline"
          tone="loss"
          {...describeImportError(importState.error, fileName, currencySymbol)}>
          <ActionButton label="Choose another file" onPress={pickFile} />
        </MessageView>
      </ScreenLayout>
    );
  }

  if (importState.status === 'done') {
    const {importedDeals, skippedDeals} = importState;
    return (
      <ScreenLayout header={<NavigationHeader title="Import" />}>
        <ImportSummary
          importedDeals={importedDeals}
          skippedCount={skippedDeals.length}
          isImporting={isImporting}
          onImportSkipped={() => startImport(skippedDeals, importedDeals)}
        />
      </ScreenLayout>
    );
  }

  const {deals} = importState;
  const fittingCount = Math.min(
    deals.length,
    countFreeSlots(savedCount, isPro),
  );
  const unlockAndImport = () =>
    openPaywall('skippedDeals', () => startImport(deals));

  return (
    <ScreenLayout
      header={header}
      footer={
        <ActionBar>
          {fittingCount > 0 ? (
            <ActionButton
              label={`Import ${formatCount(fittingCount, 'deal')}`}
              isBusy={isImporting}
              onPress={() => startImport(deals)}
            />
          ) : (
            <ActionButton
              label="Unlock Pro"
              icon="lock-closed"
              onPress={unlockAndImport}
            />
          )}
        </ActionBar>
      }>
      <ImportPreview
        fileName={fileName}
        deals={deals}
        fittingCount={fittingCount}
        onChangeFile={pickFile}
        onUnlock={unlockAndImport}
      />
    </ScreenLayout>
  );
}
