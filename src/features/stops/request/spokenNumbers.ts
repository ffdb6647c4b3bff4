const SMALL_CARDINALS = `zero one two three four five six seven eight nine ten
  eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`;
const SMALL_ORDINALS = `zeroth first second third fourth fifth sixth seventh
  eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth
  seventeenth eighteenth nineteenth`;
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

function indexNumbers(small: string, tens: string): Map<string, number> {
  return new Map([
    ...small.split(/\s+/).map((word, index) => [word, index] as const),
    ...tens.split(' ').map((word, index) => [word, 20 + 10 * index] as const),
  ]);
}

const CARDINALS = indexNumbers(SMALL_CARDINALS, TENS);
const ORDINALS = indexNumbers(SMALL_ORDINALS, TENS.replace(/y\b/g, 'ieth'));
const MULTIPLIERS = [
  ['thousand', 1000],
  ['hundred', 100],
] as const;

interface ParsedNumber {
  value: number;
  isOrdinal: boolean;
  /** The index of the first word after the number. */
  endIndex: number;
}

function readBelowHundred(words: string[], index: number): ParsedNumber | null {
  const value = CARDINALS.get(words[index]) ?? ORDINALS.get(words[index]);
  if (value === undefined) {
    return null;
  }
  const isOrdinal = ORDINALS.has(words[index]);
  const units =
    value >= 20 && !isOrdinal ? readBelowHundred(words, index + 1) : null;
  return units && units.value > 0 && units.value < 10
    ? { ...units, value: value + units.value }
    : { value, isOrdinal, endIndex: index + 1 };
}

/** Reads one number, such as "two hundred and five", from `words[index]` on. */
function readNumber(words: string[], index: number): ParsedNumber | null {
  const count = readBelowHundred(words, index);
  const multiplierIndex = count?.endIndex ?? index;
  const [, multiplier] =
    MULTIPLIERS.find(([word]) => word === words[multiplierIndex]) ?? [];
  if (multiplier === undefined) {
    return count;
  }
  const value = (count?.value ?? 1) * multiplier;
  const endIndex = multiplierIndex + 1;
  const rest = readNumber(words, endIndex + Number(words[endIndex] === 'and'));
  return rest && rest.value < multiplier
    ? { ...rest, value: value + rest.value }
    : { value, isOrdinal: false, endIndex };
}

function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${(!isTeen && ['', 'st', 'nd', 'rd'][value % 10]) || 'th'}`;
}

/**
 * Replaces number words with digits. Numbers in a row are one house number read in groups,
 * so "one twenty three" is 123 and "four oh five" is 405.
 */
export function convertSpokenNumbers(words: string[]): string[] {
  const converted: string[] = [];
  let isInNumber = false;
  let index = 0;
  while (index < words.length) {
    const number: ParsedNumber | null =
      isInNumber && words[index] === 'oh'
        ? { value: 0, isOrdinal: false, endIndex: index + 1 }
        : readNumber(words, index);
    if (number === null) {
      converted.push(words[index]);
    } else if (number.isOrdinal) {
      converted.push(formatOrdinal(number.value));
    } else {
      converted.push(`${isInNumber ? converted.pop() : ''}${number.value}`);
    }
    isInNumber = number !== null && !number.isOrdinal;
    index = number?.endIndex ?? index + 1;
  }
  return converted;
}
