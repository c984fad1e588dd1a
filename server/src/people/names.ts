import { ApiError } from '../http/ApiError.js';

export const MAX_NAME_LENGTH = 60;

/** Hyphens, brackets, double quotes and slashes. */
const WORD_SEPARATOR_PATTERN = /[\p{Pd}()[\]"“”„«»/]/gu;

export interface PersonName {
  name: string;
  /** Equal for names that differ only in case, apostrophe style or invisible characters. */
  uniqueKey: string;
  /** Orders and searches names. Also ignores accents, and replaces word separators with spaces. */
  searchKey: string;
}

export function parseName(rawName: string): PersonName {
  const name = normalizeText(rawName);
  if (/[\p{Cc}\p{Cs}]/u.test(name)) {
    throw new ApiError('VALIDATION_FAILED', 'name must not contain control characters');
  }
  const uniqueKey = createUniqueKey(name);
  if (uniqueKey === '' || [...name].length > MAX_NAME_LENGTH) {
    throw new ApiError('VALIDATION_FAILED', `name must have 1 to ${MAX_NAME_LENGTH} characters`);
  }
  return { name, uniqueKey, searchKey: createSearchKey(name) };
}

export function createSearchKey(text: string): string {
  return createUniqueKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(WORD_SEPARATOR_PATTERN, ' ');
}

function normalizeText(text: string): string {
  return text.replace(/\s+/g, ' ').trim().normalize('NFC');
}

function createUniqueKey(text: string): string {
  const visibleText = normalizeText(text.replace(/\p{Default_Ignorable_Code_Point}/gu, ''));
  return foldCase(visibleText).replace(/[‘’]/g, "'").normalize('NFC');
}

/** Lower case alone keeps "ß" and "SS", final and medial sigma, and "İ" and "i" apart. */
function foldCase(text: string): string {
  return text
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replaceAll('i\u0307', 'i');
}
