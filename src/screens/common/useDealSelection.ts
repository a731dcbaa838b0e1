import {useCallback, useMemo, useState} from 'react';
import {useDeals} from '../../contexts/DealsContext';

/** Both Compare and the comp average need this many deals. */
export const MIN_SELECTED_DEAL_COUNT = 2;

/** A choice among the saved deals. A deleted deal drops out of it. */
export function useDealSelection() {
  const {status, deals} = useDeals();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const selectedDeals = useMemo(
    () => deals.filter(deal => selectedIds.has(deal.id)),
    [deals, selectedIds],
  );
  const toggleDeal = useCallback((dealId: string) => {
    setSelectedIds(current => {
      const next = new Set(current);
      if (!next.delete(dealId)) {
        next.add(dealId);
      }
      return next;
    });
  }, []);

  return {
    deals,
    hasReadError: status === 'readError',
    selectedIds,
    selectedDeals,
    hasEnoughSelected: selectedDeals.length >= MIN_SELECTED_DEAL_COUNT,
    setSelectedIds,
    toggleDeal,
  };
}

export type DealSelection = ReturnType<typeof useDealSelection>;
