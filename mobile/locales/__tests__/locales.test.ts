import { t } from 'i18next';

import { initializeI18n } from '@/config/i18n';

import { en } from '../en';
import { ru } from '../ru';

/** Lists each key, without its plural suffix, followed by its placeholders. */
function listSignatures(strings, keyPrefix = '') {
  return Object.entries(strings).flatMap(([key, value]) => {
    const path = keyPrefix + key.replace(/_(one|few|many|other)$/, '');
    return typeof value === 'string'
      ? `${path} ${value.match(/{{\w+}}/g)?.sort()}`
      : listSignatures(value, `${path}.`);
  });
}

test('Russian has the same keys and placeholders as English', () => {
  expect(new Set(listSignatures(ru))).toEqual(new Set(listSignatures(en)));
});

test.each([
  [1, '1 строка'],
  [3, '3 строки'],
  [12, '12 строк'],
  [21, '21 строка'],
])('%s lines in Russian is "%s"', (count, expected) => {
  initializeI18n('ru');
  expect(t('lines.count', { count })).toBe(expected);
});
