import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {BottomSheet} from '../../components/BottomSheet';
import {HeaderButton} from '../../components/HeaderButton';
import {runAfterSheetCloses} from '../../components/runAfterSheetCloses';
import {spacingScale} from '../../constants/tokens';
import type {Deal} from '../../domain/deal';
import {DeleteDealSheet} from '../common/DeleteDealSheet';
import {useDealDuplication} from '../common/useDealDuplication';
import {useRootNavigation} from '../common/useRootNavigation';

type DealMenuProps = {deal: Deal};

/** Duplicate and Delete, for people who do not find the list's gestures. */
export function DealMenu({deal}: DealMenuProps) {
  const navigation = useRootNavigation();
  const duplicateDeal = useDealDuplication();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function duplicateAndOpen() {
    closeSheet();
    duplicateDeal(deal.id, copy => {
      // `replace` acts on the topmost screen, which can change during the write.
      if (navigation.isFocused()) {
        navigation.replace('Results', {dealId: copy.id});
      }
    });
  }

  function askToDelete() {
    closeSheet();
    runAfterSheetCloses(() => setOpenSheet('delete'));
  }

  return (
    <>
      <HeaderButton
        label="More"
        icon="ellipsis-horizontal"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <BottomSheet title={deal.name} onClose={closeSheet}>
          <View style={styles.actions}>
            <ActionButton
              label="Duplicate"
              icon="copy-outline"
              variant="secondary"
              onPress={duplicateAndOpen}
            />
            <ActionButton
              label="Delete"
              icon="trash-outline"
              variant="warning"
              onPress={askToDelete}
            />
          </View>
        </BottomSheet>
      )}
      {openSheet === 'delete' && (
        <DeleteDealSheet deal={deal} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacingScale.sm},
});
