import {Divider} from '../../components/Divider';
import {SectionCard} from '../../components/SectionCard';
import {useSettings} from '../../contexts/SettingsContext';
import type {DealAnalysis} from '../../domain/underwriting/dealAnalysis';
import type {EditorRequest} from '../../types/navigation';
import {EMPTY_FIGURE} from '../../utils/formatters';
import {
  describeLoanGuide,
  describePriceGuide,
  type OfferGuideEntry,
} from '../../utils/offerMessages';
import {OfferGuideRow} from './OfferGuideRow';

type OfferGuideCardProps = {
  analysis: DealAnalysis;
  isExitCapEstimated: boolean;
  onEdit: (request: EditorRequest) => void;
};

export function OfferGuideCard({
  analysis,
  isExitCapEstimated,
  onEdit,
}: OfferGuideCardProps) {
  const {currencySymbol} = useSettings();
  const priceGuide = describePriceGuide(analysis, currencySymbol);
  const loanGuide = describeLoanGuide(analysis, currencySymbol);

  function buildTrialAction(label: string, {trialInputs}: OfferGuideEntry) {
    return (
      trialInputs && {
        label,
        onPress: () => onEdit({type: 'setInputs', inputs: trialInputs}),
      }
    );
  }

  return (
    <SectionCard title="Offer guide">
      {isExitCapEstimated ? (
        <OfferGuideRow
          label={priceGuide.label}
          value={EMPTY_FIGURE}
          details={[
            'The exit cap rate is estimated from the asking price. Enter your own to see what you can pay.',
          ]}
          action={{
            label: 'Enter exit cap',
            onPress: () => onEdit({type: 'focusInput', key: 'exitCapPct'}),
          }}
        />
      ) : (
        <OfferGuideRow
          {...priceGuide}
          action={buildTrialAction('Try price', priceGuide)}
          isPrimary
        />
      )}
      <Divider />
      <OfferGuideRow
        {...loanGuide}
        action={buildTrialAction('Try loan', loanGuide)}
      />
    </SectionCard>
  );
}
