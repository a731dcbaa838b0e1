import {z} from 'zod';
import {
  DEAL_SCHEMA_VERSION,
  ESTIMABLE_INPUT_KEYS,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  type Deal,
  type DealInputs,
  type EstimableInputKey,
  type InputKey,
} from './deal';
import {countCodePoints} from './dealName';
import {
  findRangeViolation,
  INPUT_FIELDS,
  INPUT_KEYS,
  RENOVATION_INPUT_KEYS,
  type FieldDefinition,
} from './inputFields';
import {getJsonFields, isJsonObject} from './serialization';

export type DealField = keyof Deal | InputKey;

type InvalidField = {ok: false; field: DealField};

/** A name is a single line, so these become one space. */
const CONTROL_CHARACTERS = /\p{Cc}+/gu;

/** Rewrites ISO 8601's other forms as the one that every `Date` parses. */
function expandTimestamp(text: string): string {
  return text
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/[+-]\d\d$/, '$&00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

const dateTimeSchema = z.iso.datetime({offset: true, local: true});
const timestampSchema = z.union([
  dateTimeSchema,
  z.string().transform(expandTimestamp).pipe(dateTimeSchema),
]);

function fitsLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countCodePoints(text) <= maxLength;
}

/** Stops at the first invalid element, where `z.array` would report them all. */
function isEstimableKeyList(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.every(key => ESTIMABLE_INPUT_KEYS.includes(key))
  );
}

const dealEnvelopeSchema = z.object({
  id: z.string().min(1),
  name: z
    .string()
    .overwrite(name => name.replace(CONTROL_CHARACTERS, ' ').trim())
    .refine(name => name !== '' && fitsLength(name, MAX_NAME_LENGTH)),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  schemaVersion: z.literal(DEAL_SCHEMA_VERSION),
  notes: z
    .string()
    .refine(notes => fitsLength(notes, MAX_NOTES_LENGTH))
    .nullish(),
  estimatedInputs: z.custom<EstimableInputKey[]>(isEstimableKeyList).nullish(),
});

export function isValidFieldValue(
  field: FieldDefinition,
  value: unknown,
): value is number {
  return typeof value === 'number' && findRangeViolation(field, value) === null;
}

/** A plain loop: it runs for every stored deal at launch, without a JIT. */
function parseInputs(
  value: unknown,
): {ok: true; inputs: DealInputs} | InvalidField {
  if (!isJsonObject(value)) {
    return {ok: false, field: 'inputs'};
  }
  const inputs: Partial<DealInputs> = {};
  for (const key of INPUT_KEYS) {
    const input = value[key] ?? null;
    if (isValidFieldValue(INPUT_FIELDS[key], input)) {
      inputs[key] = input;
    } else if (input !== null || !RENOVATION_INPUT_KEYS.includes(key)) {
      return {ok: false, field: key};
    }
  }
  return {ok: true, inputs: inputs as DealInputs};
}

/**
 * Validates a stored or imported record. The deal has no unknown field and no
 * unused optional field. A failure names the first invalid field.
 */
export function parseDeal(
  record: unknown,
): {ok: true; deal: Deal} | InvalidField {
  const fields = getJsonFields(record);
  const envelope = dealEnvelopeSchema.safeParse(fields);
  if (!envelope.success) {
    return {ok: false, field: envelope.error.issues[0].path[0] as DealField};
  }
  const parsedInputs = parseInputs(fields.inputs);
  if (!parsedInputs.ok) {
    return parsedInputs;
  }

  const {id, name, createdAt, updatedAt, schemaVersion} = envelope.data;
  const {notes, estimatedInputs} = envelope.data;
  const {inputs} = parsedInputs;
  const deal: Deal = {id, name, createdAt, updatedAt, schemaVersion, inputs};
  if (notes?.trim()) {
    deal.notes = notes;
  }
  if (estimatedInputs?.length) {
    deal.estimatedInputs = [...new Set(estimatedInputs)];
  }
  return {ok: true, deal};
}
