import { parseAudience, validateAudience } from '../core/audienceForm';

test('labels are split, trimmed and listed once', () => {
  expect(
    parseAudience({
      watchers: ' Anna,, Ben  Lee; Anna, ',
      displayName: '  Mum ',
    }),
  ).toEqual({
    watcherLabels: ['Anna', 'Ben Lee'],
    displayName: 'Mum',
  });
});

test.each([
  ['', '', {}],
  ['a,b,c,d,e,f,g,h,i,j', '𝒜'.repeat(60), {}],
  ['a,b,c,d,e,f,g,h,i,j,k', '', { watchers: 'tooManyLabels' }],
  ['a'.repeat(61), '', { watchers: 'labelTooLong' }],
  ['', 'a'.repeat(61), { displayName: 'nameTooLong' }],
])('validates case %#', (watchers, displayName, expected) => {
  expect(validateAudience(parseAudience({ watchers, displayName }))).toEqual(
    expected,
  );
});
