import {ConfirmationSheet} from '../../components/ConfirmationSheet';
import {useDealActions} from '../../contexts/DealsContext';
import {useServices} from '../../contexts/ServicesContext';
import type {Deal} from '../../domain/deal';
import {useWriteFailureReporter} from './useWriteFailureReporter';

type DeleteDealSheetProps = {deal: Deal; onClose: () => void};

export function DeleteDealSheet({deal, onClose}: DeleteDealSheetProps) {
  const {haptics} = useServices();
  const {deleteDeal} = useDealActions();
  const reportWriteFailure = useWriteFailureReporter();

  async function confirmDeletion() {
    onClose();
    const result = await deleteDeal(deal.id);
    if (result.ok) {
      haptics.playFeedback('delete');
    } else {
      reportWriteFailure("Couldn't delete", result.failure);
    }
  }

  return (
    <ConfirmationSheet
      title={`Delete “${deal.name}”?`}
      message="It will be removed from this phone."
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
