import {useCallback} from 'react';
import {showToast} from '../../components/ToastHost';
import {useDealActions} from '../../contexts/DealsContext';
import {useServices} from '../../contexts/ServicesContext';
import type {Deal} from '../../domain/deal';
import {useWriteFailureReporter} from './useWriteFailureReporter';

export function useDealDuplication() {
  const {haptics} = useServices();
  const {duplicateDeal} = useDealActions();
  const reportWriteFailure = useWriteFailureReporter();

  return useCallback(
    async function duplicate(
      dealId: string,
      onDuplicated?: (copy: Deal) => void,
    ): Promise<void> {
      const result = await duplicateDeal(dealId);
      if (result.ok) {
        haptics.playFeedback('duplicate');
        showToast('success', `Added “${result.deal.name}”`);
        onDuplicated?.(result.deal);
      } else {
        reportWriteFailure("Couldn't duplicate", result.failure, () =>
          duplicate(dealId, onDuplicated),
        );
      }
    },
    [duplicateDeal, haptics, reportWriteFailure],
  );
}
