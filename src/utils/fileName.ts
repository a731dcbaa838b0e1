import {countUtf8Bytes} from '../domain/serialization';

const FALLBACK_BASE_NAME = 'Deal';
/** Leaves room within the 255-byte limit for an extension and a copy suffix. */
const MAX_BASE_NAME_BYTES = 120;

/** Path and URL syntax, control characters and unpaired surrogates. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|%#\p{Cc}\p{Cs}]/gu;
/** These can display the extension reversed. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

function truncateUtf8(text: string, maxByteCount: number): string {
  const codePoints = Array.from(text).slice(0, maxByteCount);
  while (countUtf8Bytes(codePoints.join('')) > maxByteCount) {
    codePoints.pop();
  }
  return codePoints.join('');
}

/** Returns a file name, without an extension, that iOS and Android accept. */
export function buildFileBaseName(dealName: string): string {
  const safeName = dealName
    .replace(DIRECTION_CONTROLS, '')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = truncateUtf8(safeName, MAX_BASE_NAME_BYTES);
  return baseName.replace(/[. ]+$/, '') || FALLBACK_BASE_NAME;
}
