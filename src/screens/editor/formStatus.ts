import type {DealForm} from '../../domain/dealForm/dealForm';
import {
  lacksPositiveEquity,
  type FormEvaluation,
} from '../../domain/dealForm/formEvaluation';
import type {InputKey} from '../../domain/deal';
import {INPUT_FIELDS, INPUT_KEYS} from '../../domain/inputFields';

/** Lower-cases a label for use inside a sentence, but keeps an acronym. */
function formatFieldName(key: InputKey): string {
  return INPUT_FIELDS[key].label.replace(/^[A-Z](?=[a-z])/, initial =>
    initial.toLowerCase(),
  );
}

function joinNames(names: string[]): string {
  return names.join(', ').replace(/, (?=[^,]*$)/, ' and ');
}

/** Returns what the form needs before it has results, or null when it is valid. */
export function describeFormProblem(
  form: DealForm,
  evaluation: FormEvaluation,
): string | null {
  if (evaluation.content !== null) {
    return null;
  }
  if (lacksPositiveEquity(form, evaluation)) {
    return 'Equity must be positive';
  }
  const {errors} = evaluation;
  const errorKeys = INPUT_KEYS.filter(key => errors[key] !== undefined);
  const invalidKey = errorKeys.find(key => errors[key] !== 'required');
  if (invalidKey !== undefined) {
    return `Check ${formatFieldName(invalidKey)}`;
  }
  if (errorKeys.length > 0) {
    return `Enter ${joinNames(errorKeys.map(formatFieldName))}`;
  }
  return `Shorten the ${evaluation.isNameTooLong ? 'deal name' : 'notes'}`;
}
