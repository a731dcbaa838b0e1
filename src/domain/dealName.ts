import {MAX_NAME_LENGTH} from './deal';

const DUPLICATE_SUFFIX = ' copy';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Trims `typedName`. A blank one becomes, for example, "50-unit deal". */
export function resolveDealName(typedName: string, units: number): string {
  return typedName.trim() || `${units}-unit deal`;
}

/** Returns "Name copy", with `name` shortened to fit `MAX_NAME_LENGTH`. */
export function buildDuplicateName(name: string): string {
  const maxLength = MAX_NAME_LENGTH - DUPLICATE_SUFFIX.length;
  return truncateCodePoints(name, maxLength).trimEnd() + DUPLICATE_SUFFIX;
}
