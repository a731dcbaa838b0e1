import {NoticeCard} from '../../components/NoticeCard';
import {TextButton} from '../../components/TextButton';
import {useSettings} from '../../contexts/SettingsContext';
import {INPUT_FIELDS, INPUT_KEYS} from '../../domain/inputFields';
import {formatInputValue} from '../../utils/formatters';
import type {FormOrigin} from './useDealForm';

type EditorNoticeProps = {origin: FormOrigin; onUndoTrial: () => void};

const COMPS_NOTICE = {
  title: 'Started from your comps',
  message: 'Their averages are filled in. Add the price and the units.',
};

const SUPERSEDED_DRAFT_NOTICE = {
  title: 'This will be a separate deal',
  message:
    'You saved a newer version since typing this, and it stays as it is.',
};

/** Explains input that the user did not just type. */
export function EditorNotice({origin, onUndoTrial}: EditorNoticeProps) {
  const {currencySymbol} = useSettings();
  if (origin.type === 'comps') {
    return <NoticeCard notices={[COMPS_NOTICE]} tone="accent" icon="copy" />;
  }
  if (origin.type === 'supersededDraft') {
    return <NoticeCard notices={[SUPERSEDED_DRAFT_NOTICE]} />;
  }

  const changes = INPUT_KEYS.flatMap(key => {
    const [trial, previous] = [origin.trialInputs, origin.previousInputs].map(
      inputs => formatInputValue(key, inputs[key] ?? null, currencySymbol),
    );
    return trial === previous
      ? []
      : `${INPUT_FIELDS[key].label} ${trial}, was ${previous}`;
  });
  const notice = {
    title: "Trying the offer guide's figures",
    message: changes.join('\n') || 'They are the same as yours.',
  };
  return (
    <NoticeCard notices={[notice]} tone="accent" icon="pricetag">
      <TextButton label="Undo" onPress={onUndoTrial} />
    </NoticeCard>
  );
}
