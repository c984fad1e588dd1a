import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSearchKey, parseName } from '../../src/people/names.js';

fc.configureGlobal({ seed: 1, numRuns: 1000 });

const letter = fc.constantFrom(..."aZéÅñßẞİıIΣσςΐЙжǆǰ김が李ع😀%_'’-");
const word = fc.string({ unit: letter, minLength: 1, maxLength: 5 });
const words = fc.array(word, { minLength: 1, maxLength: 3 });
const name = words.map(parts => parts.join(' '));
const whitespace = fc.string({ unit: fc.constantFrom(...' \t\n\u00a0\u3000'), minLength: 1 });

const checkProperty = (...parameters) => fc.assert(fc.property(...parameters));

describe('parseName', () => {
  it('keeps a clean name unchanged', () => {
    checkProperty(name, text => {
      expect(parseName(text).name).toBe(text);
    });
  });

  it('gives the clean result for any whitespace', () => {
    checkProperty(words, whitespace, (parts, separator) => {
      expect(parseName(separator + parts.join(separator) + separator)).toEqual(
        parseName(parts.join(' ')),
      );
    });
  });

  it('gives the clean result for decomposed accents', () => {
    checkProperty(name, text => {
      expect(parseName(text.normalize('NFD'))).toEqual(parseName(text));
    });
  });

  it('gives one unique key to every casing', () => {
    checkProperty(name, text => {
      expect(parseName(text.toUpperCase()).uniqueKey).toBe(parseName(text).uniqueKey);
      expect(parseName(text.toLowerCase()).uniqueKey).toBe(parseName(text).uniqueKey);
    });
  });

  it('is found by any prefix in upper case', () => {
    checkProperty(name, fc.nat(17), (text, length) => {
      const prefix = [...text].slice(0, length).join('').toUpperCase();
      expect(parseName(text).searchKey.startsWith(createSearchKey(prefix))).toBe(true);
    });
  });

  it('allows 60 code points and no more', () => {
    checkProperty(letter, character => {
      expect(parseName(character.repeat(60).normalize('NFD')).name).toBe(character.repeat(60));
      expect(() => parseName(character.repeat(61))).toThrow('1 to 60 characters');
    });
  });

  it.for([
    ["O'Neil", 'O’Neil'],
    ['Ana', '\u202aAna\u202c'],
    ['İpek', 'ipek'],
  ])('treats %s and %s as one name', ([first, second]) => {
    expect(parseName(first).uniqueKey).toBe(parseName(second).uniqueKey);
  });

  it('keeps names apart that differ by an accent', () => {
    expect(parseName('Rene').uniqueKey).not.toBe(parseName('René').uniqueKey);
  });

  it.for(['', ' \n', '\u200b', 'Ana\u0000', 'Ana\ud800'])('rejects %j', text => {
    expect(() => parseName(text)).toThrow('name must');
  });
});
