import {useMemo, useState} from 'react';
import {useDeals} from '../../contexts/DealsContext';
import {useDrafts} from '../../contexts/DraftsContext';
import {useSettings} from '../../contexts/SettingsContext';
import type {DealInputs, InputKey} from '../../domain/deal';
import {
  createDealForm,
  createSavedDealForm,
} from '../../domain/dealForm/dealForm';
import {
  evaluateDealForm,
  getFormSignature,
} from '../../domain/dealForm/formEvaluation';
import {
  resumeDraftForm,
  setInputValues,
} from '../../domain/dealForm/formUpdates';
import {INPUT_KEYS} from '../../domain/inputFields';
import {STANDARD_ASSUMPTIONS} from '../../domain/settings';
import {findOutdatedEstimates} from '../../domain/underwriting/estimates';
import type {EditorRequest, RootRouteParams} from '../../types/navigation';

/** Where input came from that the user did not just type. */
export type FormOrigin =
  | {type: 'comps'}
  | {type: 'supersededDraft'}
  | {
      type: 'trial';
      trialInputs: Partial<DealInputs>;
      previousInputs: Partial<DealInputs>;
    };

/** Holds the editor's form, and applies the requests of other screens to it. */
export function useDealForm({
  dealId,
  draftId,
  request,
}: RootRouteParams['DealEditor']) {
  const {status, deals} = useDeals();
  const {defaults} = useSettings();
  const draftForm = useDrafts().find(draft => draft.id === draftId)?.form;
  const defaultInputs = {...STANDARD_ASSUMPTIONS, ...defaults};

  const savedDeal = deals.find(({id}) => id === (draftForm?.dealId ?? dealId));
  // A draft of a deleted deal, or of one saved again since, resumes as a new
  // deal, so that it cannot overwrite the later save.
  const isDraftDetached =
    status === 'ready' &&
    draftForm !== undefined &&
    draftForm.dealUpdatedAt !== (savedDeal?.updatedAt ?? null);

  // The form against which changes count as unsaved.
  const [baselineForm, setBaselineForm] = useState(() =>
    savedDeal && !isDraftDetached
      ? createSavedDealForm(savedDeal)
      : createDealForm(defaultInputs),
  );
  const [form, setForm] = useState(() =>
    draftForm ? resumeDraftForm(draftForm, isDraftDetached) : baselineForm,
  );
  const [origin, setOrigin] = useState<FormOrigin | null>(
    savedDeal && isDraftDetached ? {type: 'supersededDraft'} : null,
  );
  const [focusRequestKey, setFocusRequestKey] = useState<InputKey | null>(null);
  const evaluation = useMemo(() => evaluateDealForm(form), [form]);

  const [appliedRequest, setAppliedRequest] = useState<EditorRequest>();
  if (request !== appliedRequest) {
    setAppliedRequest(request);
    if (request?.type === 'startFromComps') {
      const compForm = {
        ...createDealForm({
          ...defaultInputs,
          ...request.assumptions,
          capexBudget: undefined,
        }),
        fixedEstimateKeys: request.estimatedKeys,
      };
      setBaselineForm(compForm);
      setForm(compForm);
      setOrigin({type: 'comps'});
    } else if (request?.type === 'setInputs') {
      const trialInputs = request.inputs;
      const previousInputs = Object.fromEntries(
        INPUT_KEYS.filter(key => key in trialInputs).map(key => [
          key,
          evaluation.values[key],
        ]),
      );
      setForm(setInputValues(form, trialInputs));
      setOrigin({type: 'trial', trialInputs, previousInputs});
    } else if (request?.type === 'focusInput') {
      setFocusRequestKey(request.key);
    }
  }

  function undoTrial() {
    if (origin?.type === 'trial') {
      setForm(setInputValues(form, origin.previousInputs));
      setOrigin(null);
    }
  }

  const baselineSignature = useMemo(
    () => getFormSignature(baselineForm, evaluateDealForm(baselineForm)),
    [baselineForm],
  );

  return {
    form,
    setForm,
    evaluation,
    hasUnsavedChanges: getFormSignature(form, evaluation) !== baselineSignature,
    outdatedEstimateKeys: evaluation.content
      ? findOutdatedEstimates(evaluation.content)
      : [],
    origin,
    undoTrial,
    focusRequestKey,
    setFocusRequestKey,
  };
}

export type DealFormState = ReturnType<typeof useDealForm>;
