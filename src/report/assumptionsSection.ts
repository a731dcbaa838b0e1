import type {DealContent, InputKey} from '../domain/deal';
import {
  INPUT_FIELDS,
  INPUT_SECTIONS,
  RENOVATION_INPUT_KEYS,
  type FieldUnit,
  type InputSectionTitle,
} from '../domain/inputFields';
import {hasRenovationPremium} from '../domain/underwriting/operations';
import {getApplicableInput} from '../utils/applicableInputs';
import {formatInputValue} from '../utils/formatters';
import {
  renderCell,
  renderColumns,
  renderRow,
  renderSection,
  renderTable,
  type Markup,
} from './markup';

const SECTION_TITLES_BY_COLUMN: InputSectionTitle[][] = [
  ['Property', 'Expenses'],
  ['Income'],
  ['Debt', 'Exit'],
];

const UNIT_SUFFIXES: Partial<Record<FieldUnit, string>> = {
  moneyPerUnitMonth: '/unit/mo',
  moneyPerUnitYear: '/unit/yr',
  percentPerYear: '/yr',
};

function renderInputRow(
  key: InputKey,
  {inputs, estimatedInputs = []}: DealContent,
  currencySymbol: string,
): Markup {
  const {label, unit} = INPUT_FIELDS[key];
  const isEstimate = estimatedInputs.some(estimatedKey => estimatedKey === key);
  const value = getApplicableInput(inputs, key);
  return renderRow(
    isEstimate ? 'estimate' : '',
    renderCell('label', isEstimate ? `${label} (estimate)` : label),
    renderCell(
      '',
      formatInputValue(key, value, currencySymbol) +
        (UNIT_SUFFIXES[unit] ?? ''),
    ),
  );
}

export function renderAssumptions(
  content: DealContent,
  currencySymbol: string,
): Markup {
  const isListed = (key: InputKey) =>
    !RENOVATION_INPUT_KEYS.includes(key) ||
    hasRenovationPremium(content.inputs);
  const renderGroup = (title: InputSectionTitle) =>
    renderTable(
      'assumptions',
      renderRow('group-title', renderCell('label', title)),
      ...INPUT_SECTIONS[title]
        .filter(isListed)
        .map(key => renderInputRow(key, content, currencySymbol)),
    );
  return renderSection(
    'Assumptions',
    content.estimatedInputs?.length
      ? 'An estimate is a rule of thumb, not a figure from the property'
      : null,
    renderColumns(
      ...SECTION_TITLES_BY_COLUMN.map(titles => titles.map(renderGroup)),
    ),
  );
}
