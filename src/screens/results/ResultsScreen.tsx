import {useState} from 'react';
import {ActionBar} from '../../components/ActionBar';
import {ActionButton} from '../../components/ActionButton';
import {HeaderButton} from '../../components/HeaderButton';
import {NavigationHeader} from '../../components/NavigationHeader';
import {ScreenLayout} from '../../components/ScreenLayout';
import {useDeals} from '../../contexts/DealsContext';
import type {Deal} from '../../domain/deal';
import type {EditorRequest, RootScreenProps} from '../../types/navigation';
import {useAutoClose} from '../common/useAutoClose';
import {useDealFileExport} from '../common/useDealFileExport';
import {DealMenu} from './DealMenu';
import {ResultsContent} from './ResultsContent';
import {usePdfExport} from './usePdfExport';

/** After the deal's deletion, closes the screen and keeps the deal until then. */
function useDisplayedDeal(dealId: string): Deal {
  const savedDeal = useDeals().deals.find(deal => deal.id === dealId);
  const [displayedDeal, setDisplayedDeal] = useState(savedDeal);
  useAutoClose(savedDeal === undefined);
  if (savedDeal !== undefined && savedDeal !== displayedDeal) {
    setDisplayedDeal(savedDeal);
  }
  const deal = savedDeal ?? displayedDeal;
  if (deal === undefined) {
    throw new Error(`No saved deal has dealId "${dealId}"`);
  }
  return deal;
}

export function ResultsScreen({navigation, route}: RootScreenProps<'Results'>) {
  const deal = useDisplayedDeal(route.params.dealId);
  const {exportFile, notesSheet} = useDealFileExport([deal], deal.name);
  const {isExportingPdf, exportPdf} = usePdfExport(deal);

  function openEditor(request?: EditorRequest) {
    navigation.navigate('DealEditor', {dealId: deal.id, request});
  }

  return (
    <ScreenLayout
      header={
        <NavigationHeader
          title={deal.name}
          actions={
            <>
              <DealMenu deal={deal} />
              <HeaderButton
                label="Edit"
                isProminent
                onPress={() => openEditor()}
              />
            </>
          }
        />
      }
      footer={
        <ActionBar>
          <ActionButton
            label="Export file"
            icon="share-outline"
            variant="secondary"
            onPress={exportFile}
          />
          <ActionButton
            label="Export PDF"
            icon="document-text-outline"
            isBusy={isExportingPdf}
            onPress={exportPdf}
          />
        </ActionBar>
      }>
      <ResultsContent content={deal} onEdit={openEditor} />
      {notesSheet}
    </ScreenLayout>
  );
}
