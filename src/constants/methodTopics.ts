type MethodTopic = {title: string; paragraphs: string[]};

/** The text of the "How returns are calculated" page. */
export const METHOD_TOPICS: MethodTopic[] = [
  {
    title: 'The basics',
    paragraphs: [
      'Perdoor models a purchase, a hold of whole years and a sale. Cash flows arrive at the end of each year, and every figure is before income tax.',
      'Nothing is rounded while calculating. Statements show whole amounts, and each subtotal is the sum of the lines that you see.',
    ],
  },
  {
    title: 'Income and expenses',
    paragraphs: [
      'Gross potential rent (GPR) is units × average rent × 12. Rent and other income grow at the rent growth rate from Year 2.',
      'Vacancy comes off both rent and other income, which leaves effective gross income (EGI). Net operating income (NOI) is EGI less operating expenses, which grow at their own rate.',
      'The capex reserve is the same every year and comes off after NOI.',
    ],
  },
  {
    title: 'Renovation premium',
    paragraphs: [
      "The premium is the extra monthly rent per unit, averaged over all units, in today's money. It phases in evenly over the renovation period: with two years, you earn 25% of it in Year 1, 75% in Year 2 and all of it from Year 3.",
      'The work is paid from the capex budget at closing. In-place NOI is Year 1 NOI without the premium, because buyers and lenders do not count rent that is not yet earned.',
    ],
  },
  {
    title: 'Loan and equity',
    paragraphs: [
      'The loan is the price × LTV. Total uses are the price, closing costs, the loan fee and the capex budget. Your equity is total uses less the loan.',
      'You pay only interest during the interest-only period. Level monthly payments then run for the full amortization. With an amortization of 0, the loan is interest-only throughout.',
    ],
  },
  {
    title: 'Cash flow and the sale',
    paragraphs: [
      'Funds from operations (FFO) is NOI less interest. Adjusted FFO (AFFO) also takes off the capex reserve. Levered cash flow is AFFO less principal.',
      'The sale price is the NOI of the year after the sale ÷ the exit cap rate. Net sale proceeds are that price less sale costs and the loan payoff.',
    ],
  },
  {
    title: 'IRR',
    paragraphs: [
      'Levered IRR is the yearly rate at which your cash flows and net sale proceeds, discounted to closing, equal your equity. Unlevered IRR does the same for total uses, with no loan payments or payoff.',
      'A deal that needs cash late in the hold can have more than one such rate. Perdoor takes the one nearest zero that agrees with the profit, so a loss never shows a positive IRR.',
      '“n/a” means that no such rate lies between −99% and 1000%: either the equity is not recovered, or the return is above 1000%.',
    ],
  },
  {
    title: 'Other returns',
    paragraphs: [
      'Total profit is all levered cash flow plus net sale proceeds, less your equity.',
      'The equity multiple is the cash paid out to you ÷ your equity. It ignores years in which you add cash, so such a deal also shows the multiple that counts that cash.',
      'Cash-on-cash is Year 1 levered cash flow ÷ equity. AFFO yield is Year 1 AFFO ÷ equity. DSCR is NOI ÷ debt service.',
    ],
  },
  {
    title: 'Key ratios',
    paragraphs: [
      'The cap rate is in-place NOI ÷ price, and debt yield is in-place NOI ÷ loan. Price per unit is price ÷ units. The expense ratio is Year 1 operating expenses ÷ EGI.',
      'Lender DSCR is in-place NOI less the reserve ÷ a year of amortizing payments, even while you pay only interest. A loan that never amortizes is tested over 30 years. Lowest DSCR is the DSCR of the tightest year.',
      'Break-even occupancy is Year 1 operating expenses plus debt service ÷ rent and other income at full occupancy. The break-even exit cap is the exit cap rate at which total profit is zero.',
      'Yield on cost is the NOI of the first year after the renovation ÷ total uses.',
    ],
  },
  {
    title: 'Offer guide',
    paragraphs: [
      'The loan that the income supports is the one whose lender DSCR equals your minimum, up to 90% of the price.',
      'The most that you can pay is the price at which levered IRR equals your target. It uses your LTV, or the supported loan if that is smaller. Both amounts are rounded down.',
    ],
  },
  {
    title: 'Warnings',
    paragraphs: [
      'You are warned when there is no income to sell on, the sale does not repay the loan, the deal needs more cash after closing, or lender or lowest DSCR is under your minimum.',
      'You are also warned when debt costs more than the property yields, the exit cap is below the going-in cap rate, or a renovation premium has no capex budget.',
    ],
  },
  {
    title: 'Estimates',
    paragraphs: [
      'If you leave operating expenses blank, Perdoor uses 45% of Year 1 EGI before any premium. If you leave the exit cap rate blank, it uses the going-in cap rate plus 0.50 points. Each is marked as an estimate until you replace or confirm it.',
    ],
  },
  {
    title: 'Sensitivity, Compare and comps',
    paragraphs: [
      'The grid shows levered IRR with the exit cap rate up to 0.50 points either side of yours, and rent growth up to 2 points either side.',
      'Compare highlights the best value in a row. Values that look the same tie. Equity multiples are ranked counting any cash added after closing.',
      'Comps average each rate and per-unit input. Loan terms come only from deals that have a loan, and amortization only from loans that amortize. Price, units, the capex budget and renovation inputs are not averaged.',
    ],
  },
];
