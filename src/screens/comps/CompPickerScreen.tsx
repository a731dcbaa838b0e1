import {useState} from 'react';
import {ActionBar} from '../../components/ActionBar';
import {ActionButton} from '../../components/ActionButton';
import {BottomSheet} from '../../components/BottomSheet';
import {ConfirmationSheet} from '../../components/ConfirmationSheet';
import {MessageView} from '../../components/MessageView';
import {NavigationHeader} from '../../components/NavigationHeader';
import {ScreenLayout} from '../../components/ScreenLayout';
import {SectionCard} from '../../components/SectionCard';
import {ESTIMABLE_INPUT_KEYS} from '../../domain/deal';
import {MAX_UNSEARCHED_DEAL_COUNT} from '../../domain/dealSearch';
import {calculateAverageAssumptions} from '../../domain/underwriting/comps';
import type {RootScreenProps} from '../../types/navigation';
import {formatCount} from '../../utils/formatters';
import {DealChecklist} from '../common/DealChecklist';
import {
  MIN_SELECTED_DEAL_COUNT,
  useDealSelection,
} from '../common/useDealSelection';
import {CompAverages} from './CompAverages';

const TOO_FEW_DEALS_NOTICE = {
  title: 'Save two deals first',
  message:
    'Comps average the rents, expenses and terms of your saved deals, to start a new one.',
};

const READ_ERROR_NOTICE = {
  title: "Couldn't read your deals",
  message: 'Comps are averaged from them. Tap Retry on the Deals tab.',
};

export function CompPickerScreen({
  navigation,
  route,
}: RootScreenProps<'CompPicker'>) {
  const selection = useDealSelection();
  const {deals, selectedDeals, hasEnoughSelected} = selection;
  const [openSheet, setOpenSheet] = useState<'preview' | 'discard' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const comps = selectedDeals.map(deal => deal.inputs);
  const previewTitle = `Average of ${formatCount(comps.length, 'deal')}`;
  // Beneath a long list the preview would be out of reach.
  const isPreviewInSheet = deals.length > MAX_UNSEARCHED_DEAL_COUNT;
  const header = <NavigationHeader title="Use comps" backLabel="Cancel" />;

  function applyComps() {
    closeSheet();
    const assumptions = calculateAverageAssumptions(comps);
    const estimatedKeys = ESTIMABLE_INPUT_KEYS.filter(key =>
      selectedDeals.some(deal => deal.estimatedInputs?.includes(key)),
    );
    navigation.popTo(
      'DealEditor',
      {request: {type: 'startFromComps', assumptions, estimatedKeys}},
      {merge: true},
    );
  }

  if (deals.length < MIN_SELECTED_DEAL_COUNT) {
    return (
      <ScreenLayout header={header}>
        <MessageView
          icon="copy-outline"
          {...(selection.hasReadError
            ? READ_ERROR_NOTICE
            : TOO_FEW_DEALS_NOTICE)}>
          <ActionButton
            label="Back to the deal"
            onPress={() => navigation.goBack()}
          />
        </MessageView>
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      header={header}
      footer={
        <ActionBar>
          {isPreviewInSheet && (
            <ActionButton
              label="Preview"
              variant="secondary"
              isDisabled={!hasEnoughSelected}
              onPress={() => setOpenSheet('preview')}
            />
          )}
          <ActionButton
            label="Apply"
            isDisabled={!hasEnoughSelected}
            onPress={
              route.params.hasUnsavedInput
                ? () => setOpenSheet('discard')
                : applyComps
            }
          />
        </ActionBar>
      }>
      <DealChecklist
        selection={selection}
        footer={
          hasEnoughSelected && !isPreviewInSheet ? (
            <SectionCard title={previewTitle}>
              <CompAverages comps={comps} />
            </SectionCard>
          ) : undefined
        }
      />
      {openSheet === 'preview' && (
        <BottomSheet title={previewTitle} onClose={closeSheet}>
          <CompAverages comps={comps} />
          <ActionButton label="Done" variant="secondary" onPress={closeSheet} />
        </BottomSheet>
      )}
      {openSheet === 'discard' && (
        <ConfirmationSheet
          title="Discard what you typed?"
          message="Comps start a new deal, in place of the input that you haven't saved."
          confirmLabel="Discard"
          onConfirm={applyComps}
          onCancel={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}
