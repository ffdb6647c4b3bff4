import Fuse from 'fuse.js';
import type { PlaceCategory } from '../../../api/types';
import { convertSpokenNumbers } from './spokenNumbers';
import {
  ARTICLES,
  CLAUSE_CLOSERS,
  CLAUSE_OPENERS,
  CONDITION_WORDS,
  CONVERSATION_WORDS,
  HESITATIONS,
  LEADING_PHRASES,
  LOCATION_STATEMENTS,
  NAVIGATION_PHRASES,
  NEGATIONS,
  REMARK_PATTERN,
  STREET_TYPES,
  TARGET_PHRASES,
  TRAILING_PHRASES,
  type Target,
} from './vocabulary';

export type StopRequest =
  | { type: 'category'; category: PlaceCategory }
  | { type: 'home' }
  /** `texts` are readings of one name or address, most likely first. */
  | { type: 'text'; texts: string[] };

/** The server's limit for search text. */
export const MAX_REQUEST_LENGTH = 200;
// Longer than any address, so it must be conversation.
const MAX_NAME_WORD_COUNT = 10;
// One edit to a shorter word too often gives another word.
const MIN_MISSPELT_LENGTH = 5;

const removePlural = (phrase: string) => phrase.replace(/s$/, '');

const TARGETS_BY_PHRASE = new Map(
  Object.entries(TARGET_PHRASES).flatMap(([target, phrases]) =>
    phrases.map(phrase => [removePlural(phrase), target as Target] as const),
  ),
);
const PREFIXES = [...NAVIGATION_PHRASES, ...LEADING_PHRASES];
const spellingIndex = new Fuse([...TARGETS_BY_PHRASE.keys()], {
  threshold: 0.2,
  ignoreLocation: true,
});

function splitWords(text: string): string[] {
  return text
    .slice(0, MAX_REQUEST_LENGTH)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/ß/g, 'ss')
    .split(/[\s.,;:!?"“”()…–—-]+/)
    .filter(word => word !== '' && !HESITATIONS.includes(word));
}

function countWords(phrase: string): number {
  return phrase.split(' ').length;
}

/** Returns the longest of `phrases` that `isMatch` accepts. */
function findLongest(phrases: string[], isMatch: (phrase: string) => boolean) {
  return phrases.filter(isMatch).sort((a, b) => b.length - a.length)[0];
}

/** Returns `words`, then what remains after each further trailing phrase is removed. */
function listTrimmedEnds(words: string[]): string[][] {
  const text = words.join(' ');
  const suffix = findLongest(TRAILING_PHRASES, phrase =>
    text.endsWith(` ${phrase}`),
  );
  return suffix === undefined
    ? [words]
    : [words, ...listTrimmedEnds(words.slice(0, -countWords(suffix)))];
}

interface Remainder {
  words: string[];
  /** A phrase such as "take me to" came before `words`. */
  hasNavigationPhrase: boolean;
}

/** Returns `remainder`, then what remains after each further leading phrase is removed. */
function listTrimmedStarts(remainder: Remainder): Remainder[] {
  const text = remainder.words.join(' ');
  const prefix = findLongest(PREFIXES, phrase => text.startsWith(`${phrase} `));
  const isStatement = LOCATION_STATEMENTS.some(phrase =>
    `${text} `.startsWith(`${phrase} `),
  );
  if (prefix === undefined || isStatement) {
    return [remainder];
  }
  return [
    remainder,
    ...listTrimmedStarts({
      words: remainder.words.slice(countWords(prefix)),
      hasNavigationPhrase:
        remainder.hasNavigationPhrase || NAVIGATION_PHRASES.includes(prefix),
    }),
  ];
}

/** Lists the ways to read `words` as leading phrases, a target and trailing phrases. The last is the shortest. */
function listRemainders(words: string[]): Remainder[] {
  return listTrimmedEnds(words).flatMap(trimmed =>
    listTrimmedStarts({ words: trimmed, hasNavigationPhrase: false }),
  );
}

function findTarget(words: string[]): Target | undefined {
  return listRemainders(words)
    .map(remainder =>
      TARGETS_BY_PHRASE.get(removePlural(remainder.words.join(' '))),
    )
    .find(target => target !== undefined);
}

function findTargetInAnyClause(words: string[]): Target | undefined {
  return words
    .map((word, index) =>
      index === 0 || CLAUSE_OPENERS.includes(word)
        ? findTarget(words.slice(index))
        : undefined,
    )
    .find(target => target !== undefined);
}

function findMisspeltTarget(words: string[]): Target | undefined {
  const text = removePlural(words.join(' '));
  const match = spellingIndex
    .search(text)
    .find(({ item }) => Math.abs(item.length - text.length) <= 1);
  const target = match && TARGETS_BY_PHRASE.get(match.item);
  // Going home changes the whole walk, so it is never guessed.
  return text.length >= MIN_MISSPELT_LENGTH && target !== 'home'
    ? target
    : undefined;
}

function toRequest(target: Target): StopRequest {
  return target === 'home'
    ? { type: 'home' }
    : { type: 'category', category: target };
}

/** A house number at either end, or a name that ends in a street type and is not a phrase like "across the road". */
function isAddress(words: string[]): boolean {
  const converted = convertSpokenNumbers(words);
  const name = converted.filter(word => !/^\d+[a-z]?$/.test(word));
  const isStreetType = (word: string) =>
    STREET_TYPES.includes(word) || /(strasse|platz|allee|gasse)$/.test(word);
  return (
    converted.length > 1 &&
    (name.length < converted.length
      ? name.some(isStreetType)
      : isStreetType(name[name.length - 1]) &&
        !name.some(word => ARTICLES.includes(word)))
  );
}

/** "Twelve Main Street" is most likely 12 Main Street, but "Two Scoops" is a name. */
function toTextRequest(...readings: string[][]): StopRequest {
  const texts = readings.flatMap(words =>
    isAddress(words)
      ? [convertSpokenNumbers(words), words]
      : [words, convertSpokenNumbers(words)],
  );
  return {
    type: 'text',
    texts: [
      ...new Set(
        texts.map(words => words.join(' ').slice(0, MAX_REQUEST_LENGTH)),
      ),
    ],
  };
}

/** Returns the shortest remainder that is more than a street type, so that "Well Street" keeps its first word. */
function extractName(words: string[]): Remainder {
  const [shortest, longer] = listRemainders(words).reverse();
  const isStreetTypeOnly =
    shortest.words.length === 1 && STREET_TYPES.includes(shortest.words[0]);
  return isStreetTypeOnly && longer && !ARTICLES.includes(longer.words[0])
    ? longer
    : shortest;
}

/** False for a negation that leaves the request intact: "no, take me home" or "I don't feel well". */
function hasNegation(words: string[]): boolean {
  return words.some((word, index) => {
    const exceptions = word === 'no' ? CLAUSE_OPENERS : CONDITION_WORDS;
    return NEGATIONS.includes(word) && !exceptions.includes(words[index + 1]);
  });
}

/** Returns null for speech that asks for no stop. It is strict, because the microphone also hears other people. */
export function parseSpokenRequest(transcript: string): StopRequest | null {
  const allWords = splitWords(transcript);
  const closerIndex = allWords.findIndex(
    (word, index) => index > 0 && CLAUSE_CLOSERS.includes(word),
  );
  const words = closerIndex < 0 ? allWords : allWords.slice(0, closerIndex);
  if (hasNegation(words) || REMARK_PATTERN.test(words.join(' '))) {
    return null;
  }
  const target = findTargetInAnyClause(words);
  if (target !== undefined) {
    return toRequest(target);
  }
  const name = extractName(words);
  const isName =
    name.words.length <= MAX_NAME_WORD_COUNT &&
    !name.words.every(word => PREFIXES.includes(word)) &&
    !name.words.some(word => CONVERSATION_WORDS.includes(word));
  return isName && (name.hasNavigationPhrase || isAddress(name.words))
    ? toTextRequest(name.words)
    : null;
}

/** Typed text is always meant for the app, so anything but a blank is searched for. */
export function parseTypedRequest(text: string): StopRequest | null {
  const words = splitWords(text);
  if (words.length === 0) {
    return null;
  }
  const name = extractName(words);
  const target = findTarget(words) ?? findMisspeltTarget(name.words);
  if (target !== undefined) {
    return toRequest(target);
  }
  // Without "take me to", a leading word can be part of the name, as in "Go Outdoors".
  return name.hasNavigationPhrase
    ? toTextRequest(name.words)
    : toTextRequest(words, name.words);
}
