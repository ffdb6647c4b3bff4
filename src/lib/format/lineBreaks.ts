const NO_BREAK_SPACE = '\u00A0';

/** The space in "50 m", "6 hours", "7 PM" and "61% shade". */
const UNIT_SPACE_PATTERN =
  /(\d%?) (?=(k?m|ft|mi|mph|h|min|bpm|hours?|minutes?|[AP]M|shade|sun)\b)/g;

/** Keeps a number on the line of its unit, and a separating dot off the start of a line. */
export function insertNoBreakSpaces(text: string): string {
  return text
    .replace(UNIT_SPACE_PATTERN, `$1${NO_BREAK_SPACE}`)
    .replace(/\bUV (?=\d)/g, `UV${NO_BREAK_SPACE}`)
    .replace(/ · /g, `${NO_BREAK_SPACE}· `);
}
