import { t } from '..';

test('interpolated text is not escaped', () => {
  expect(t('library:deleted', { name: 'Ann’s <park> & back' })).toBe(
    'Deleted “Ann’s <park> & back”',
  );
});

test('interpolated text is not read as a translation key', () => {
  expect(t('library:deleted', { name: '$t(common:save) {{name}}' })).toBe(
    'Deleted “$t(common:save) {{name}}”',
  );
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.replaceProperty(
    globalThis,
    'Intl',
    {} as typeof Intl,
  );
  jest.isolateModules(() => {
    const translate: typeof t = require('..').t;
    expect(
      [1, 2].map(count => translate('achievements:outings', { count })),
    ).toEqual(['1 outing', '2 outings']);
  });
  pluralRules.restore();
});
