import {NoticeCard} from '../../components/NoticeCard';
import {TextButton} from '../../components/TextButton';
import {useSettings} from '../../contexts/SettingsContext';
import type {DealInputs, EstimableInputKey} from '../../domain/deal';
import {INPUT_FIELDS} from '../../domain/inputFields';
import {findOutdatedEstimates} from '../../domain/underwriting/estimates';
import type {EditorRequest} from '../../types/navigation';
import {formatCount, formatInputValue} from '../../utils/formatters';

type EstimatesNoticeProps = {
  inputs: DealInputs;
  /** Must not be empty. */
  estimatedKeys: EstimableInputKey[];
  onEdit: (request: EditorRequest) => void;
};

export function EstimatesNotice({
  inputs,
  estimatedKeys,
  onEdit,
}: EstimatesNoticeProps) {
  const {currencySymbol} = useSettings();
  const lines = estimatedKeys.map(key => {
    const value = formatInputValue(key, inputs[key], currencySymbol);
    const unit = key === 'opexPerUnitYr' ? ' per unit' : '';
    return `${INPUT_FIELDS[key].label}: ${value}${unit}`;
  });
  const isOutdated =
    findOutdatedEstimates({inputs, estimatedInputs: estimatedKeys}).length > 0;
  if (isOutdated) {
    lines.push('Estimated from earlier figures');
  }
  return (
    <NoticeCard
      tone={isOutdated ? 'caution' : 'accent'}
      icon="information-circle"
      notices={[
        {
          title: `Based on ${formatCount(estimatedKeys.length, 'estimate')}`,
          message: lines.join('\n'),
        },
      ]}>
      <TextButton
        label="Enter your own"
        onPress={() => onEdit({type: 'focusInput', key: estimatedKeys[0]})}
      />
    </NoticeCard>
  );
}
