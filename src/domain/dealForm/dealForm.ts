import {z} from 'zod';
import {
  ESTIMABLE_INPUT_KEYS,
  type Deal,
  type DealInputs,
  type InputKey,
} from '../deal';
import {resolveDealName} from '../dealName';
import {createEntry} from '../fieldEntry';
import {INPUT_FIELDS, INPUT_KEYS, RENOVATION_INPUT_KEYS} from '../inputFields';

const formEntrySchema = z.object({
  text: z.string(),
  amount: z.number().nullable(),
  /** The per-unit value from which a basis switch derived `amount`. */
  sourceValue: z.number().optional(),
});

/** The editor's state. It is serializable, so that it can be stored as a draft. */
export const dealFormSchema = z.object({
  /** Null for a deal that has never been saved. */
  dealId: z.string().nullable(),
  /** The `updatedAt` of the saved deal when the form was opened. */
  dealUpdatedAt: z.string().nullable(),
  name: z.string(),
  notes: z.string(),
  entries: z.record(z.enum(INPUT_KEYS), formEntrySchema),
  incomeBasis: z.enum(['perUnit', 'annualTotal']),
  expenseBasis: z.enum(['perUnit', 'annualTotal', 'percentOfIncome']),
  showsRenovation: z.boolean(),
  /** Inputs whose entry holds an estimate that no longer follows other fields. */
  fixedEstimateKeys: z.array(z.enum(ESTIMABLE_INPUT_KEYS)),
});

export type DealForm = z.infer<typeof dealFormSchema>;
export type FormEntry = z.infer<typeof formEntrySchema>;
export type EntryBasis = DealForm['expenseBasis'];

/** Returns the form of a new deal. An input that `inputs` lacks is blank. */
export function createDealForm(inputs: Partial<DealInputs>): DealForm {
  const entries = Object.fromEntries(
    INPUT_KEYS.map(key => [
      key,
      createEntry(inputs[key], INPUT_FIELDS[key].inputType),
    ]),
  ) as Record<InputKey, FormEntry>;
  return {
    dealId: null,
    dealUpdatedAt: null,
    name: '',
    notes: '',
    entries,
    incomeBasis: 'perUnit',
    expenseBasis: 'perUnit',
    showsRenovation: RENOVATION_INPUT_KEYS.some(
      key => inputs[key] !== undefined,
    ),
    fixedEstimateKeys: [],
  };
}

export function createSavedDealForm(deal: Deal): DealForm {
  // An automatic name stays blank in the form, so that it follows the units.
  const isNameAutomatic = deal.name === resolveDealName('', deal.inputs.units);
  return {
    ...createDealForm(deal.inputs),
    dealId: deal.id,
    dealUpdatedAt: deal.updatedAt,
    name: isNameAutomatic ? '' : deal.name,
    notes: deal.notes ?? '',
    fixedEstimateKeys: deal.estimatedInputs ?? [],
  };
}
