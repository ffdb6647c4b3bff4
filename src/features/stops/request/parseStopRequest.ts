import Fuse from 'fuse.js';
import type { PlaceCategory } from '../../../api/types';
import { convertSpokenNumbers } from './spokenNumbers';
import {
  AMBIGUOUS_STREET_TYPES,
  ARTICLES,
  CLAUSE_CLOSERS,
  CLAUSE_OPENERS,
  COMPOUND_STREET_PATTERN,
  CONDITION_WORDS,
  CONJUNCTIONS,
  CONVERSATION_WORDS,
  DESCRIPTIVE_WORDS,
  DISTANCE_QUESTION_PATTERN,
  HESITATIONS,
  INDEFINITE_WORDS,
  LEADING_PHRASES,
  LOCATION_STATEMENTS,
  LOOKUP_PHRASES,
  NAVIGATION_PHRASES,
  NEGATIONS,
  OFFER_PATTERN,
  PLACE_WORDS,
  PROXIMITY_PHRASES,
  REMARK_PATTERN,
  REQUEST_WORDS,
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
const PREFIXES = [...NAVIGATION_PHRASES, ...LOOKUP_PHRASES, ...LEADING_PHRASES];
const PREFIX_WORDS = new Set(PREFIXES.flatMap(phrase => phrase.split(' ')));
const SUFFIXES = [...PROXIMITY_PHRASES, ...TRAILING_PHRASES];
const ALL_STREET_TYPES = [...STREET_TYPES, ...AMBIGUOUS_STREET_TYPES];
const PLACE_PHRASES = new Set([
  ...PLACE_WORDS.map(removePlural),
  ...[...TARGETS_BY_PHRASE].flatMap(([phrase, target]) =>
    target === 'home' ? [] : phrase,
  ),
]);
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

interface Remainder {
  words: string[];
  /** The leading and trailing phrases that were removed around `words`. */
  phrases: string[];
}

function hasPhrase({ phrases }: Remainder, candidates: string[]): boolean {
  return phrases.some(phrase => candidates.includes(phrase));
}

/** Returns `remainder`, then what remains after each further trailing phrase is removed. */
function listTrimmedEnds(remainder: Remainder): Remainder[] {
  const text = remainder.words.join(' ');
  const suffix = findLongest(SUFFIXES, phrase => text.endsWith(` ${phrase}`));
  if (suffix === undefined) {
    return [remainder];
  }
  return [
    remainder,
    ...listTrimmedEnds({
      words: remainder.words.slice(0, -countWords(suffix)),
      phrases: [...remainder.phrases, suffix],
    }),
  ];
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
      phrases: [...remainder.phrases, prefix],
    }),
  ];
}

/** Lists the ways to read `words` as leading phrases, a target and trailing phrases. The last is the shortest. */
function listRemainders(words: string[]): Remainder[] {
  return listTrimmedEnds({ words, phrases: [] }).flatMap(listTrimmedStarts);
}

function findTarget(words: string[]): Target | undefined {
  return listRemainders(words)
    .map(remainder =>
      TARGETS_BY_PHRASE.get(removePlural(remainder.words.join(' '))),
    )
    .find(target => target !== undefined);
}

/** Returns the first of several wishes, as in "coffee and a toilet". "Park and Ride" is a name. */
function findFirstListedTarget(words: string[]): Target | undefined {
  const index = words.findIndex(word => CONJUNCTIONS.includes(word));
  if (index <= 0) {
    return undefined;
  }
  const rest = words.slice(index + 1);
  const restTarget = findTargetInAnyClause(rest);
  // In "I'm tired and want to go home", the first part is the reason.
  if (LOOKUP_PHRASES.includes(rest[0])) {
    return restTarget;
  }
  return restTarget !== undefined || INDEFINITE_WORDS.includes(rest[0])
    ? findTargetInAnyClause(words.slice(0, index))
    : undefined;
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

/** Finds a target after leading words that form no known phrases, if one of them asks for something. */
function findTargetAfterRequestWord(words: string[]): Target | undefined {
  return words
    .map((_, index) => {
      const leadingWords = words.slice(0, index);
      const isRequest =
        leadingWords.every(word => PREFIX_WORDS.has(word)) &&
        leadingWords.some(word => REQUEST_WORDS.includes(word));
      return isRequest ? findTarget(words.slice(index)) : undefined;
    })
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

const isStreetType = (word: string, streetTypes = STREET_TYPES) =>
  streetTypes.includes(word) || COMPOUND_STREET_PATTERN.test(word);

/** A house number at either end, or a name that ends in a street type and is not a phrase like "across the road". */
function isAddress(words: string[]): boolean {
  const converted = convertSpokenNumbers(words);
  const name = converted.filter(word => !/^\d+[a-z]?$/.test(word));
  if (name.length < converted.length) {
    // "One way" has a number and a street type, but no street name.
    return name.some(word =>
      isStreetType(word, name.length > 1 ? ALL_STREET_TYPES : STREET_TYPES),
    );
  }
  return (
    name.length > 1 &&
    isStreetType(name[name.length - 1]) &&
    !name.some(
      word => ARTICLES.includes(word) || DESCRIPTIVE_WORDS.includes(word),
    )
  );
}

function hasPlaceWord(words: string[]): boolean {
  return words.some(
    (word, index) =>
      COMPOUND_STREET_PATTERN.test(word) ||
      [word, `${word} ${words[index + 1]}`].some(phrase =>
        PLACE_PHRASES.has(removePlural(phrase)),
      ),
  );
}

/** True when the phrases around `name` say that it is a place to go to. */
function isDestination(name: Remainder): boolean {
  if (hasPhrase(name, NAVIGATION_PHRASES)) {
    return true;
  }
  const isLookup = hasPhrase(name, LOOKUP_PHRASES);
  const isNearby = hasPhrase(name, PROXIMITY_PHRASES);
  // An inner article shows a clause, as in "I need to call the doctor".
  if (name.words.some(word => ARTICLES.includes(word))) {
    return false;
  }
  if (hasPlaceWord(name.words)) {
    return isLookup || isNearby;
  }
  // "Where's the Red Lion" names a place more often than "where's the ball".
  const isProperName =
    hasPhrase(name, ['where is', 'wheres']) &&
    hasPhrase(name, ['the']) &&
    name.words.length > 1;
  return (isLookup && isNearby) || isProperName;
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
    shortest.words.length === 1 && ALL_STREET_TYPES.includes(shortest.words[0]);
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
  const text = words.join(' ');
  if (
    hasNegation(words) ||
    REMARK_PATTERN.test(text) ||
    OFFER_PATTERN.test(text)
  ) {
    return null;
  }
  const target = findTargetInAnyClause(words) ?? findFirstListedTarget(words);
  if (target === 'home' && DISTANCE_QUESTION_PATTERN.test(text)) {
    return null;
  }
  if (target !== undefined) {
    return toRequest(target);
  }
  const name = extractName(words);
  const isName =
    name.words.length <= MAX_NAME_WORD_COUNT &&
    !name.words.every(word => PREFIXES.includes(word)) &&
    !name.words.some(word => CONVERSATION_WORDS.includes(word));
  if (isName && (isDestination(name) || isAddress(name.words))) {
    return toTextRequest(name.words);
  }
  const looseTarget = findTargetAfterRequestWord(words);
  return looseTarget === undefined ? null : toRequest(looseTarget);
}

/** Typed text is always meant for the app, so anything but a blank is searched for. */
export function parseTypedRequest(text: string): StopRequest | null {
  const words = splitWords(text);
  if (words.length === 0) {
    return null;
  }
  const name = extractName(words);
  const target =
    findTarget(words) ??
    findFirstListedTarget(words) ??
    findMisspeltTarget(name.words);
  if (target !== undefined) {
    return toRequest(target);
  }
  // Without "take me to", a leading word can be part of the name, as in "Go Outdoors".
  return isDestination(name)
    ? toTextRequest(name.words)
    : toTextRequest(words, name.words);
}
