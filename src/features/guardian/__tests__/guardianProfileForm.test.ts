import fc from 'fast-check';
import {
  parseGuardianForm,
  toFormValues,
  type GuardianFormValues,
} from '../guardianProfileForm';

function parseValues(values: Partial<GuardianFormValues>) {
  return parseGuardianForm(
    {
      birthYear: '',
      maxHeartRateBpm: '',
      contactName: '',
      phoneNumber: '',
      ...values,
    },
    2027,
  );
}

test('every field is optional', () => {
  expect(parseValues({})).toEqual({
    profile: { birthYear: null, maxHeartRateBpm: null, contact: null },
  });
});

test('spaces around a number are ignored', () => {
  expect(parseValues({ birthYear: ' 1949 ' })).toMatchObject({
    profile: { birthYear: 1949 },
  });
});

test.each(['49', '1911', '2018', '19.49', 'abc'])(
  'birth year %s is refused with the valid range',
  birthYear => {
    expect(parseValues({ birthYear })).toEqual({
      errors: { birthYear: 'Enter a four-digit year from 1912 to 2017.' },
    });
  },
);

test('an implausible maximum heart rate is refused with the valid range', () => {
  expect(parseValues({ maxHeartRateBpm: '60' })).toEqual({
    errors: { maxHeartRateBpm: 'Enter a whole number from 80 to 230.' },
  });
});

test.each([
  '+44 7700 900123',
  '(202) 555-0142',
  '030/123456',
  '112',
  '\u202a+1 202\u2011555\u20110142\u202c',
])('phone number %s is accepted', phoneNumber => {
  expect(parseValues({ phoneNumber })).toHaveProperty(
    'profile.contact.phoneNumber',
  );
});

test('a name without a number asks for the number', () => {
  expect(parseValues({ contactName: 'Home' })).toEqual({
    errors: { phoneNumber: 'Add this person’s phone number.' },
  });
});

test('a stored profile passes through the form unchanged', () => {
  const profileArbitrary = fc.record({
    birthYear: fc.option(fc.integer({ min: 1912, max: 2017 })),
    maxHeartRateBpm: fc.option(fc.integer({ min: 80, max: 230 })),
    contact: fc.option(
      fc.record({
        name: fc.string().map(name => name.trim()),
        phoneNumber: fc.stringMatching(/^\+?\d{3,15}$/),
      }),
    ),
  });
  fc.assert(
    fc.property(profileArbitrary, profile => {
      expect(parseGuardianForm(toFormValues(profile), 2027)).toEqual({
        profile,
      });
    }),
    { seed: 20270110 },
  );
});
