import type {InputKey} from '../../../src/domain/deal';
import {createDealForm} from '../../../src/domain/dealForm/dealForm';
import {evaluateDealForm} from '../../../src/domain/dealForm/formEvaluation';
import {setFieldText} from '../../../src/domain/dealForm/formUpdates';
import {STANDARD_ASSUMPTIONS} from '../../../src/domain/settings';

export function setFieldTexts(form, texts: Partial<Record<InputKey, string>>) {
  return Object.entries(texts).reduce(
    (nextForm, [key, text]) => setFieldText(nextForm, key as InputKey, text),
    form,
  );
}

/** A valid new deal whose Year 1 EGI is 20,520 per unit, with `texts` typed in. */
export function buildForm(texts = {}) {
  const inputs = {
    ...STANDARD_ASSUMPTIONS,
    price: 1e7,
    units: 50,
    avgMonthlyRent: 1800,
  };
  return setFieldTexts(createDealForm(inputs), texts);
}

export function getContent(form) {
  return evaluateDealForm(form).content;
}
