import fc from 'fast-check';
import {
  MAX_REQUEST_LENGTH,
  parseSpokenRequest,
  parseTypedRequest,
} from '../request/parseStopRequest';
import { convertSpokenNumbers } from '../request/spokenNumbers';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 300 };

const CATEGORY_PHRASINGS = Object.entries({
  coffee: [
    'route me to a coffee shop',
    'Coffee',
    'Um, can you find me a café please?',
    'where’s the nearest cafe',
    'I could do with a cup of tea',
    'let’s grab a coffee on the way',
    'are there any coffee shops near here',
    'I’m dying for a flat white',
    'add a stop for coffee',
    'I fancy a cuppa',
    'I would love a coffee',
    'I’d kill for a coffee',
    'any chance of a coffee',
    'coffee would be nice',
    'I’m looking for a cafe that’s open',
    'stop at a cafe and then take me home',
    'coffee and a toilet',
    'I could do with a tea and a biscuit',
  ],
  toilets: [
    'I need a toilet',
    'restroom',
    'where is the closest bathroom',
    'I really need the loo',
    'public toilets nearby',
    'I need to use the washroom',
    'I have to go to the bathroom right now',
    'is there a WC around here',
    'I gotta pee',
    'find a toilet or a bench',
    'I’m bursting for the loo',
    'I need the toilet really badly',
    'where’s the nearest public toilet please love',
    'my son needs the toilet',
    'she needs a wee',
    'the baby needs changing',
    'I need to spend a penny',
    'is there a disabled toilet anywhere',
    'I’m at the park, I need a toilet',
    'find a toilet because the little one can’t wait',
  ],
  bench: [
    'somewhere to sit',
    'I need to sit down',
    'find a bench',
    'I don’t feel well, I need to sit down',
    'find somewhere shady to sit',
    'a bench in the shade',
    'my legs are tired',
    'I need to rest my legs',
    'I’m exhausted',
    'I could really do with a sit down',
    'nearest park bench',
    'I’m getting tired',
    'my knee is sore, I need a rest',
    'a place to sit for a minute',
    'can we take a break',
    'where can I sit down',
  ],
  water: [
    'water',
    'I’m thirsty',
    'I’m parched',
    'I’ve run out of water',
    'need to top up my water bottle',
    'the dog needs a drink',
    'where can I get some water',
    'drinking fountain please',
    'I need a drink of water',
    'water for the dog',
    'somewhere to fill my water bottle',
    'my dog is thirsty',
  ],
  food: [
    'I’m hungry',
    'I’m a bit peckish',
    'I feel like an ice cream',
    'something to eat',
    'take me to a restaurant',
    'let’s get an ice cream',
  ],
  pharmacy: ['find a chemist', 'I need a drugstore', 'nearest pharmacy'],
  grocery: ['stop at a supermarket', 'is there a corner shop nearby'],
  park: ['take us to the park', 'closest dog park'],
  playground: ['find a playground for the kids', 'play area'],
  transit: ['where is the bus stop', 'take me to the train station'],
}).flatMap(([category, phrases]) =>
  phrases.map(phrase => [phrase, category] as const),
);

const HOME_PHRASINGS = [
  'take me home',
  'Home',
  'I want to go home now',
  'let’s head back',
  'no, take me home',
  'I’m not feeling well, take me home',
  'turn around',
  'I’m tired and want to go home',
  'which way is home',
  'go back to the start',
  'it’s too hot, take me home',
  'get me back to where I started',
];

const ADDRESS_PHRASINGS = [
  ['go to 12 Main Street', '12 main street'],
  ['go to twelve Main Street', '12 main street'],
  ['12 Main St.', '12 main st'],
  ['uh, take me to number twenty-one Park Lane please', '21 park lane'],
  ['navigate to one hundred and five Mill Road', '105 mill road'],
  ['a hundred and two Water Street', '102 water street'],
  ['route me to one twenty three Station Road', '123 station road'],
  ['four oh five College Road', '405 college road'],
  ['sixteen hundred Park Avenue', '1600 park avenue'],
  ['directions to ten Fifth Avenue', '10 5th avenue'],
  ['head to West Forty Second Street', 'west 42nd street'],
  ['Torstraße 12', 'torstrasse 12'],
  ['take me to Water Street', 'water street'],
  ['take me to Well Street', 'well street'],
  ['take me to 5 High Street thanks very much', '5 high street'],
  ['nearest cash machine', 'cash machine'],
  ['Linden Park', 'linden park'],
  ['stop at Café Linden on the way', 'cafe linden'],
  ['how do I get to the River Museum', 'river museum'],
  ['can we swing by Two Scoops', 'two scoops'],
  ['is there a Tesco nearby', 'tesco'],
  ['is there a launderette round here', 'launderette'],
  ['post office near me', 'post office'],
  ['where is the library', 'library'],
  ['where is Bismarckplatz', 'bismarckplatz'],
  ['where’s Café Linden', 'cafe linden'],
  ['where’s the Red Lion', 'red lion'],
  ['I need a cash machine', 'cash machine'],
  ['take me to the Park and Ride', 'park and ride'],
  ['take me to Long Walk', 'long walk'],
  ['12 Cherry Close', '12 cherry close'],
  ['find the leisure centre', 'leisure centre'],
  ['find the leisure center', 'leisure center'],
];

const UNRELATED_SPEECH = [
  '',
  'um',
  'what a lovely day',
  'the water is cold today',
  'I don’t need a toilet',
  'no coffee thanks',
  'don’t take me home',
  'I had a coffee this morning',
  'I like the park',
  'we used to go to the park',
  'call my mum',
  'where is my phone',
  'find out what time it is',
  'I need to buy a birthday present',
  'that was a long walk',
  'come here good boy',
  'twelve',
  'take me to',
  'take me to the',
  'go to sleep',
  'he went home',
  'I’ll call you back',
  'across the road',
  'I’m home',
  'well, we are back',
  'I’m at the bus stop',
  'he is at home',
  'I don’t feel like coffee',
  'I don’t think I need a toilet',
  'I’m not thirsty',
  'which way',
  'busy road',
  'five minute walk',
  'we have water',
  'nice park',
  'the kids are at home',
  'I think the children are home now',
  'the kids are at the shop',
  'the dog is at home',
  'how far is home',
  'how far to the start',
  'where is Sarah',
  'where’s the ball',
  'is there a problem',
  'Sarah lives near here',
  'I need to call the doctor',
  'do you want a coffee',
  'long walk',
  'stay close',
  'one way',
  'steep hill',
  'we went to the shops and back',
];

describe('parseSpokenRequest', () => {
  test.each(CATEGORY_PHRASINGS)('"%s" asks for %s', (phrase, category) => {
    expect(parseSpokenRequest(phrase)).toEqual({ type: 'category', category });
  });

  test.each(HOME_PHRASINGS)('"%s" asks for home', phrase => {
    expect(parseSpokenRequest(phrase)).toEqual({ type: 'home' });
  });

  test.each(ADDRESS_PHRASINGS)('"%s" searches for "%s"', (phrase, text) => {
    expect(parseSpokenRequest(phrase)).toHaveProperty('texts.0', text);
  });

  test.each(UNRELATED_SPEECH)('"%s" asks for nothing', phrase => {
    expect(parseSpokenRequest(phrase)).toBeNull();
  });

  test('keeps the number words as a second reading', () => {
    expect(parseSpokenRequest('go to Seven Sisters Road')).toEqual({
      type: 'text',
      texts: ['7 sisters road', 'seven sisters road'],
    });
  });

  test('case, punctuation and fillers never change the request', () => {
    const phrases = [
      ...CATEGORY_PHRASINGS.map(([phrase]) => phrase),
      ...HOME_PHRASINGS,
      ...ADDRESS_PHRASINGS.map(([phrase]) => phrase),
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...phrases),
        fc.constantFrom('', 'OK, ', 'Hey Dapple, ', 'Well... ', 'Please '),
        fc.constantFrom(' ', '  ', ', ', ' um '),
        fc.constantFrom('', '.', ' please', ', thank you!'),
        fc.boolean(),
        (phrase, opening, separator, closing, isUpperCase) => {
          const noisy = opening + phrase.split(' ').join(separator) + closing;
          expect(
            parseSpokenRequest(isUpperCase ? noisy.toUpperCase() : noisy),
          ).toEqual(parseSpokenRequest(phrase));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseTypedRequest', () => {
  test.each(['toilet', 'Toilets ', 'restrom', 'toilett', 'I need the loo'])(
    '"%s" asks for toilets',
    text => {
      expect(parseTypedRequest(text)).toEqual({
        type: 'category',
        category: 'toilets',
      });
    },
  );

  test.each([
    ['Greenway Grocers', 'greenway grocers'],
    ['Go Outdoors', 'go outdoors'],
    ['go to Café Linden', 'cafe linden'],
    ['Starr', 'starr'],
  ])('"%s" searches for "%s"', (text, expected) => {
    expect(parseTypedRequest(text)).toHaveProperty('texts.0', expected);
  });

  test('blank text asks for nothing', () => {
    expect(parseTypedRequest(' ,. ')).toBeNull();
  });
});

test('any input gives search text that the server accepts', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
    fc.string({
      unit: fc.constantFrom('go to ', 'ß', '한', 'one ', 'hundred ', ' street'),
      maxLength: 300,
      size: 'max',
    }),
  );
  fc.assert(
    fc.property(anyText, input => {
      for (const request of [
        parseSpokenRequest(input),
        parseTypedRequest(input),
      ]) {
        for (const text of request?.type === 'text' ? request.texts : []) {
          expect(text).not.toBe('');
          expect(text.length).toBeLessThanOrEqual(MAX_REQUEST_LENGTH);
        }
      }
    }),
    PROPERTY_OPTIONS,
  );
});

describe('convertSpokenNumbers', () => {
  const SMALL =
    'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
  const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

  function spellNumber(value: number): string[] {
    if (value < 20) {
      return value === 0 ? [] : [SMALL.split(' ')[value]];
    }
    if (value < 100) {
      const tens = TENS.split(' ')[Math.floor(value / 10) - 2];
      return [tens, ...spellNumber(value % 10)];
    }
    const [unit, word] = value < 1000 ? [100, 'hundred'] : [1000, 'thousand'];
    const rest = value % unit;
    return [
      ...spellNumber(Math.floor(value / unit)),
      word,
      ...(rest > 0 && rest < 100 ? ['and'] : []),
      ...spellNumber(rest),
    ];
  }

  test('reads back any number up to 9,999', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9999 }), value => {
        expect(convertSpokenNumbers([...spellNumber(value), 'main'])).toEqual([
          String(value),
          'main',
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
