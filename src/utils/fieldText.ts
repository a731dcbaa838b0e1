import {createNumberMask, formatWithMask} from 'react-native-mask-input';
import type {FieldUnit} from '../domain/inputFields';

/** How a field shows each unit, and how a screen reader says it. */
export const FIELD_UNIT_TEXTS: Record<
  FieldUnit,
  {suffix: string; spokenUnit?: string}
> = {
  money: {suffix: ''},
  moneyPerUnitMonth: {suffix: '/unit/mo', spokenUnit: 'Per unit per month'},
  moneyPerUnitYear: {suffix: '/unit/yr', spokenUnit: 'Per unit per year'},
  moneyPerYear: {suffix: '/yr', spokenUnit: 'Total per year'},
  percent: {suffix: '%', spokenUnit: 'Percent'},
  percentPerYear: {suffix: '%/yr', spokenUnit: 'Percent per year'},
  years: {suffix: 'years', spokenUnit: 'Years'},
  count: {suffix: ''},
  multiple: {suffix: 'x', spokenUnit: 'Times'},
};

const digitGroupingMask = createNumberMask({delimiter: ',', precision: 0});

/**
 * Groups the leading integer of `text`. The mask receives nothing else, because
 * it drops signs and decimal separators.
 */
export function groupDigits(text: string): string {
  return text.replace(
    /^(-?)(\d+)/,
    (_match, sign: string, digits: string) =>
      sign + formatWithMask({text: digits, mask: digitGroupingMask}).masked,
  );
}

export function toggleSign(text: string): string {
  const magnitude = text.replace(/^\s*[-−+]/, '');
  return /^\s*[-−]/.test(text) ? magnitude : `-${magnitude}`;
}

/** Appends `suffix` to `text`, in place of any multiplier that it ends with. */
export function replaceMultiplier(text: string, suffix: string): string {
  return text.trim() === '' ? text : text.replace(/[km\s]*$/i, suffix);
}
