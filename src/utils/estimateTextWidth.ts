/** Upper estimates in em for semibold sans-serif fonts. The first matching pattern applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ ijlI.,:;'’·]/, 0.31],
  [/[frt()-]/, 0.44],
  [/[mwMW%@]/, 1],
  [/[a-z0-9à-ÿ]/, 0.63],
  [/[ -\u052f]/, 0.78],
  [/[\u3000-\ud7a3]/, 1.02],
];
const OTHER_CHARACTER_WIDTH = 1.35;

/** Sizes text that has to be laid out before the phone can measure it. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    const entry = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    width += entry?.[1] ?? OTHER_CHARACTER_WIDTH;
  }
  return width * fontSize;
}
