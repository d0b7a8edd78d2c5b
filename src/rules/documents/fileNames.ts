const LONGEST_NAME = 60;
/** Digits and the letters of Latin, Greek and Cyrillic, which every file system takes. */
const WORD = /[0-9A-Za-zÀ-ÖØ-öø-ɏΆΈ-ώЀ-ҁҊ-ԯḀ-ỿ]+/g;

/** "Q-2027-0003 Birch & Vale" becomes "Q-2027-0003-Birch-Vale". */
export function fileNameFrom(text: string): string {
  return (text.replace(/['’]/g, '').match(WORD) ?? [])
    .join('-')
    .slice(0, LONGEST_NAME)
    .replace(/-$/, '');
}
