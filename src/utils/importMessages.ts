import {
  DEAL_SCHEMA_VERSION,
  ESTIMABLE_INPUT_KEYS,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../domain/deal';
import {
  MAX_DEAL_FILE_BYTES,
  type DealFileError,
  type InvalidDealError,
} from '../domain/dealFile';
import type {DealField} from '../domain/dealSchema';
import {INPUT_FIELDS} from '../domain/inputFields';
import {formatCount} from './formatters';
import {describeRange} from './rangeMessages';

type ImportMessage = {title: string; message: string};

const NOT_VALID_TITLE = 'Not a valid deal file';

function describeFieldRule(field: DealField, currencySymbol: string): string {
  switch (field) {
    case 'name':
      return `Deal name must be 1 to ${formatCount(MAX_NAME_LENGTH, 'character')}`;
    case 'notes':
      return `Notes must be text of up to ${formatCount(MAX_NOTES_LENGTH, 'character')}`;
    case 'id':
      return '“id” must be text that is not empty';
    case 'createdAt':
    case 'updatedAt':
      return `“${field}” must be a date and time such as 2027-01-04T15:00:00Z`;
    case 'schemaVersion':
      return `“schemaVersion” must be ${DEAL_SCHEMA_VERSION}`;
    case 'inputs':
      return "“inputs” must hold the deal's figures";
    case 'estimatedInputs':
      return `“estimatedInputs” may list only ${ESTIMABLE_INPUT_KEYS.join(' and ')}`;
    default: {
      const definition = INPUT_FIELDS[field];
      return `${definition.label} must be ${describeRange(definition, currencySymbol)}`;
    }
  }
}

function describeInvalidDeal(
  {dealIndex, dealName, field}: InvalidDealError,
  currencySymbol: string,
): string {
  const position = `deal ${dealIndex + 1}`;
  const deal = dealName === null ? position : `“${dealName}” (${position})`;
  return `In ${deal}, ${describeFieldRule(field, currencySymbol)}.`;
}

function describeCause(
  error: DealFileError,
  fileLabel: string,
  currencySymbol: string,
): ImportMessage {
  switch (error.cause) {
    case 'notDealFile':
      return {
        title: NOT_VALID_TITLE,
        message: `${fileLabel} is not a deal export.`,
      };
    case 'damaged':
      return {
        title: NOT_VALID_TITLE,
        message: `${fileLabel} is incomplete or was changed after it was exported. Ask for a new export.`,
      };
    case 'newerVersion':
      return {
        title: 'Update Perdoor to open this file',
        message: `${fileLabel} comes from a newer version of the app.`,
      };
    case 'noDeals':
      return {
        title: 'No deals in this file',
        message: `${fileLabel} is a deal export, but it is empty.`,
      };
    case 'tooLarge':
      return {
        title: 'This file is too large',
        message: `${fileLabel} is over the ${MAX_DEAL_FILE_BYTES / 1e6} MB limit for a deal file.`,
      };
    case 'unreadable':
      return {
        title: "Couldn't read this file",
        message: `${fileLabel} could not be opened. Save it to this phone and try again.`,
      };
    case 'invalidDeal':
      return {
        title: 'A deal in this file is not valid',
        message: describeInvalidDeal(error, currencySymbol),
      };
  }
}

export function describeImportError(
  error: DealFileError,
  fileName: string | null,
  currencySymbol: string,
): ImportMessage {
  const fileLabel = fileName ? `“${fileName}”` : 'This file';
  const {title, message} = describeCause(error, fileLabel, currencySymbol);
  return {title, message: `${message} None of your deals changed.`};
}
