import {useMemo, useState} from 'react';
import {useDeals} from '../../contexts/DealsContext';
import {useDrafts} from '../../contexts/DraftsContext';
import {useSettings} from '../../contexts/SettingsContext';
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
import type {InputKey} from '../../domain/deal';
import {STANDARD_ASSUMPTIONS} from '../../domain/settings';
import type {EditorRequest, RootRouteParams} from '../../types/navigation';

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

  // The form against which changes count as unsaved.
  const [baselineForm, setBaselineForm] = useState(() => {
    const deal = deals.find(({id}) => id === (draftForm?.dealId ?? dealId));
    return deal
      ? createSavedDealForm(deal.id, deal)
      : createDealForm(defaultInputs);
  });
  const [form, setForm] = useState(() => {
    const isDealDeleted = status === 'ready' && baselineForm.dealId === null;
    return draftForm ? resumeDraftForm(draftForm, isDealDeleted) : baselineForm;
  });
  const [focusRequestKey, setFocusRequestKey] = useState<InputKey | null>(null);

  const [appliedRequest, setAppliedRequest] = useState<EditorRequest>();
  if (request !== appliedRequest) {
    setAppliedRequest(request);
    if (request?.type === 'startFromComps') {
      const compForm = createDealForm({
        ...defaultInputs,
        ...request.assumptions,
        capexBudget: undefined,
      });
      setBaselineForm(compForm);
      setForm(compForm);
    } else if (request?.type === 'setInputs') {
      setForm(setInputValues(form, request.inputs));
    } else if (request?.type === 'focusInput') {
      setFocusRequestKey(request.key);
    }
  }

  const evaluation = useMemo(() => evaluateDealForm(form), [form]);
  const baselineSignature = useMemo(
    () => getFormSignature(baselineForm, evaluateDealForm(baselineForm)),
    [baselineForm],
  );

  return {
    form,
    setForm,
    evaluation,
    hasUnsavedChanges: getFormSignature(form, evaluation) !== baselineSignature,
    focusRequestKey,
    setFocusRequestKey,
  };
}

export type DealFormState = ReturnType<typeof useDealForm>;
