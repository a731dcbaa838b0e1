import {InsetNote} from '../../components/InsetNote';
import {MetricGrid} from '../../components/MetricGrid';
import {useSettings} from '../../contexts/SettingsContext';
import type {DealInputs} from '../../domain/deal';
import {INPUT_FIELDS} from '../../domain/inputFields';
import {
  AVERAGED_INPUT_KEYS,
  calculateAverageAssumptions,
} from '../../domain/underwriting/comps';
import {describeCompExclusions} from '../../utils/compMessages';
import {formatInputValue} from '../../utils/formatters';

type CompAveragesProps = {comps: readonly DealInputs[]};

export function CompAverages({comps}: CompAveragesProps) {
  const {currencySymbol} = useSettings();
  const averages = calculateAverageAssumptions(comps);
  const items = AVERAGED_INPUT_KEYS.map(key => ({
    label: INPUT_FIELDS[key].label,
    value: formatInputValue(key, averages[key] ?? null, currencySymbol),
  }));
  const notes = [
    'Amounts are per unit. Price, units and capex budget stay blank.',
    ...describeCompExclusions(comps),
  ];
  return (
    <>
      <MetricGrid items={items} maxColumnCount={2} />
      <InsetNote>{notes.join(' ')}</InsetNote>
    </>
  );
}
