import {useState} from 'react';
import {ConfirmationSheet} from '../../components/ConfirmationSheet';
import {NoticeCard} from '../../components/NoticeCard';
import {TextButton} from '../../components/TextButton';
import {showToast} from '../../components/ToastHost';
import {useDeals} from '../../contexts/DealsContext';
import {useDraftActions, type Draft} from '../../contexts/DraftsContext';
import {useRootNavigation} from '../common/useRootNavigation';

type DraftOfferProps = {draft: Draft};

/** Offers to resume input that was unsaved when the app ended. */
export function DraftOffer({draft}: DraftOfferProps) {
  const navigation = useRootNavigation();
  const {clearDraft} = useDraftActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const savedDeal = useDeals().deals.find(({id}) => id === draft.form.dealId);
  const name = draft.form.name.trim() || savedDeal?.name;
  const subject = name ? `“${name}”` : 'a deal';

  async function discardDraft() {
    setIsConfirming(false);
    if (!(await clearDraft(draft.id))) {
      showToast('error', "Couldn't discard", 'Try again.');
    }
  }

  return (
    <>
      <NoticeCard
        tone="accent"
        icon="create"
        notices={[
          {
            title: 'Pick up where you left off',
            message: `You have unsaved input for ${subject}.`,
          },
        ]}>
        <TextButton
          label="Resume"
          onPress={() => navigation.navigate('DealEditor', {draftId: draft.id})}
        />
        <TextButton
          label="Discard"
          color="secondaryText"
          onPress={() => setIsConfirming(true)}
        />
      </NoticeCard>
      {isConfirming && (
        <ConfirmationSheet
          title="Discard this input?"
          message="Your saved deals don't change."
          confirmLabel="Discard input"
          onConfirm={discardDraft}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
