import {useCallback, useState} from 'react';
import {AppText} from '../../components/AppText';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../components/SegmentedControl';
import {useAnnouncement} from '../../components/useAnnouncement';
import type {DealForm, EntryBasis} from '../../domain/dealForm/dealForm';
import type {BasisGroup} from '../../domain/dealForm/entryBasis';
import {switchBasis} from '../../domain/dealForm/formUpdates';

type BasisSelectorProps = {
  group: BasisGroup;
  form: DealForm;
  onChange: (update: (form: DealForm) => DealForm) => void;
};

const AMOUNT_OPTIONS: SegmentOption<EntryBasis>[] = [
  {value: 'perUnit', label: 'Per unit'},
  {value: 'annualTotal', label: 'Annual total'},
];

const SELECTORS = {
  incomeBasis: {
    label: 'Income basis',
    options: AMOUNT_OPTIONS,
    refusal: 'To convert, enter the units and valid amounts first.',
  },
  expenseBasis: {
    label: 'Expense basis',
    options: [
      ...AMOUNT_OPTIONS,
      {value: 'percentOfIncome', label: '% of income'},
    ],
    refusal: 'To convert, enter the units, the rent and valid amounts first.',
  },
} satisfies Record<
  BasisGroup,
  {label: string; options: SegmentOption<EntryBasis>[]; refusal: string}
>;

const NO_INCOME_REFUSAL =
  'At 100% vacancy there is no income to take a percentage of.';

export function BasisSelector({group, form, onChange}: BasisSelectorProps) {
  const {label, options} = SELECTORS[group];
  const [requestedBasis, setRequestedBasis] = useState<EntryBasis | null>(null);
  if (requestedBasis === form[group]) {
    setRequestedBasis(null);
  }
  const isRefused =
    requestedBasis !== null &&
    switchBasis(form, group, requestedBasis) === null;
  const lacksIncome =
    requestedBasis === 'percentOfIncome' &&
    form.entries.vacancyPct.amount === 100;
  const refusal = lacksIncome ? NO_INCOME_REFUSAL : SELECTORS[group].refusal;
  useAnnouncement(isRefused ? refusal : null);

  const selectBasis = useCallback(
    (basis: EntryBasis) => {
      setRequestedBasis(basis);
      onChange(current =>
        basis === current[group]
          ? current
          : (switchBasis(current, group, basis) ?? current),
      );
    },
    [group, onChange],
  );

  return (
    <>
      <SegmentedControl
        label={label}
        options={options}
        selectedValue={form[group]}
        onSelect={selectBasis}
      />
      {isRefused && (
        <AppText variant="caption" color="loss">
          {refusal}
        </AppText>
      )}
    </>
  );
}
