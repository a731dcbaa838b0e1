import {ActionButton} from '../../components/ActionButton';
import {MessageView} from '../../components/MessageView';
import type {Deal} from '../../domain/deal';
import {FREE_DEAL_LIMIT} from '../../domain/dealLimit';
import {formatCount} from '../../utils/formatters';
import {useProGate} from '../common/useProGate';
import {useRootNavigation} from '../common/useRootNavigation';

type ImportSummaryProps = {
  importedDeals: readonly Deal[];
  skippedCount: number;
  isImporting: boolean;
  onImportSkipped: () => void;
};

export function ImportSummary({
  importedDeals,
  skippedCount,
  isImporting,
  onImportSkipped,
}: ImportSummaryProps) {
  const navigation = useRootNavigation();
  const runWithPro = useProGate();
  const onlyDeal = importedDeals.length === 1 ? importedDeals[0] : null;
  const hasSkippedDeals = skippedCount > 0;
  const successMessage = onlyDeal
    ? `“${onlyDeal.name}” is saved on this phone.`
    : 'They are saved on this phone.';

  return (
    <MessageView
      icon="checkmark"
      title={`${formatCount(importedDeals.length, 'deal')} imported`}
      message={
        hasSkippedDeals
          ? `${formatCount(skippedCount, 'deal')} skipped, because the free plan saves only ${FREE_DEAL_LIMIT} deals.`
          : successMessage
      }>
      {hasSkippedDeals && (
        <ActionButton
          label="Import the rest with Pro"
          isBusy={isImporting}
          onPress={() => runWithPro('skippedDeals', onImportSkipped)}
        />
      )}
      {onlyDeal && !hasSkippedDeals && (
        <ActionButton
          label="View results"
          onPress={() => navigation.replace('Results', {dealId: onlyDeal.id})}
        />
      )}
      <ActionButton
        label="Done"
        variant={onlyDeal || hasSkippedDeals ? 'secondary' : 'primary'}
        onPress={() => navigation.goBack()}
      />
    </MessageView>
  );
}
