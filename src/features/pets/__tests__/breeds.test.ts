import { BREEDS, getBreedName, getMaxSafeTempC, searchBreeds } from '../breeds';
import { RAISED_RISK_BREED_NAMES } from '../breedTable';

const findByName = (name: string) => BREEDS.find(breed => breed.name === name);

test('there are 98 breeds with distinct ids and names', () => {
  expect([
    BREEDS.length,
    new Set(BREEDS.map(breed => breed.id)).size,
    new Set(BREEDS.map(breed => breed.name)).size,
  ]).toEqual([98, 98, 98]);
});

test.each([
  ['Whippet', 31, 'high', false],
  ['Labrador Retriever', 28, 'med', false],
  ['Golden Retriever', 26, 'low', false],
  ['Pug', 24, 'low', true],
  ['Newfoundland', 23, 'low', false],
  ['Chow Chow', 21, 'low', true],
])(
  'the rule gives %s a limit of %d °C',
  (name, maxSafeTempC, heatTolerance, brachycephalic) => {
    expect(findByName(name)).toMatchObject({
      maxSafeTempC,
      heatTolerance,
      brachycephalic,
    });
  },
);

test.each(RAISED_RISK_BREED_NAMES)(
  '%s is in the table and is not rated as highly tolerant',
  name => {
    expect(findByName(name)?.heatTolerance).toMatch(/low|med/);
  },
);

test.each([null, 999])(
  'breed id %s is "Mixed or not sure", with a limit of 27 °C',
  breedId => {
    expect([getBreedName(breedId), getMaxSafeTempC(breedId)]).toEqual([
      'Mixed or not sure',
      27,
    ]);
  },
);

test.each([
  ['  golden   RETRIEVER ', 'Golden Retriever'],
  ['chiwawa', 'Chihuahua'],
  ['dachsund', 'Dachshund'],
  ['rotweiler', 'Rottweiler'],
  ['bichon frise', 'Bichon Frisé'],
  ['alsatian', 'German Shepherd'],
  ['lab', 'Labrador Retriever'],
  ['St. Bernard', 'Saint Bernard'],
  ['shitzu', 'Shih Tzu'],
  ['pug', 'Pug'],
])('the query "%s" finds %s first', (query, expectedName) => {
  expect(searchBreeds(query)[0]?.name).toBe(expectedName);
});

test('a blank query lists every breed', () => {
  expect(searchBreeds('  ')).toHaveLength(98);
});
