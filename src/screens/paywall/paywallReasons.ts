import {FREE_DEAL_LIMIT} from '../../domain/dealLimit';
import type {PaywallReason} from '../../types/navigation';

/** Returns the line that says why the Paywall opened. */
export function describePaywallReason(
  reason: PaywallReason,
  dealCount: number,
): string {
  switch (reason) {
    case 'addDeal':
    case 'saveDeal':
      return dealCount > FREE_DEAL_LIMIT
        ? `You have ${dealCount} deals, and the free plan saves ${FREE_DEAL_LIMIT}.`
        : `You have saved your ${FREE_DEAL_LIMIT} free deals.`;
    case 'skippedDeals':
      return 'Import every deal in the file.';
    case 'yearSelector':
      return 'See every year, from Year 1 to the sale.';
    case 'waterfall':
      return 'Follow the cash from NOI to your pocket.';
    case 'sensitivity':
      return 'Test the IRR against exit cap and rent growth.';
    case 'compare':
      return 'See your deals side by side with Perdoor Pro.';
    case 'comps':
      return 'Start a deal from the average of your comps.';
    case 'pdf':
      return 'Send lenders and partners a PDF report.';
    case 'settings':
      return 'Take a deal from first look to offer.';
  }
}
