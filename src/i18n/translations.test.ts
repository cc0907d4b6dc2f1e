import { readdirSync, readFileSync } from 'node:fs';

import { zErrorCode, zFieldErrorCode } from '@/api/generated/zod.gen';
import { en } from '@/i18n/en';
import { translateError, translateFieldError } from '@/i18n/translateError';
import { vi } from '@/i18n/vi';

function flattenResource(resource: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

/** A singular may spell out its count, so `count` is not compared. */
function listPlaceholdersByKey(resource: object) {
  return Object.fromEntries(
    flattenResource(resource).map(([key, text]) => [key, new Set(text.match(/{{(?!count)\w+/g))]),
  );
}

function readAppSources(): string[] {
  return ['app', 'src']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((file) => `${directory}/${file}`),
    )
    .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|^src\/i18n\/(vi|en)\//.test(path))
    .map((path) => readFileSync(path, 'utf8'));
}

/** A pattern for each literal that could be a key of `namespace`. `${…}` matches one segment. */
function listKeyPatterns(source: string, namespace: string): RegExp[] {
  const hasNamespace = namespace === 'common' || new RegExp(`['\`]${namespace}[':]`).test(source);
  if (!hasNamespace) return [];
  const literals = source.replace(/\$\{[^{}`]+\}/g, '*').match(/(?<=['`])[\w.:*]+(?=['`])/g) ?? [];
  return literals
    .filter((literal) => /\w/.test(literal))
    .map((literal) => literal.replace(`${namespace}:`, '').replaceAll('.', '\\.'))
    .map((literal) => new RegExp(`^${literal.replaceAll('*', '\\w+')}(_one|_other)?$`));
}

// The errors namespace is keyed by error code, and its type admits no other key.
test.each(Object.entries(vi).filter(([namespace]) => namespace !== 'errors'))(
  'every key of the %s namespace is used',
  (namespace, resource) => {
    const patterns = readAppSources().flatMap((source) => listKeyPatterns(source, namespace));
    const unusedKeys = flattenResource(resource)
      .map(([key]) => key)
      .filter((key) => !patterns.some((pattern) => pattern.test(key)));
    expect(unusedKeys).toEqual([]);
  },
);

test('English has the same keys and placeholders as Vietnamese', () => {
  expect(listPlaceholdersByKey(en)).toEqual(listPlaceholdersByKey(vi));
});

test('every plural has a _one form, which i18next selects without Intl.PluralRules', () => {
  const keys = flattenResource(vi).map(([key]) => key);
  const expected = keys.map((key) => key.replace(/_other$/, '_one'));
  expect(keys).toEqual(expect.arrayContaining(expected));
});

test('every error code of the server has a message', () => {
  const expected = [...zErrorCode.options, ...zFieldErrorCode.options];
  expect(Object.keys(vi.errors)).toEqual(expect.arrayContaining(expected));
});

test('translateError reads the code of an error', () => {
  expect(translateError(Object.assign(new Error(), { code: 'timeout' }))).toBe(vi.errors.timeout);
});

test('translateError gives the generic message for an unknown code', () => {
  expect(translateError('added_by_a_newer_server')).toBe(vi.errors.unknown);
});

test('translateFieldError names the exceeded bound', () => {
  const actual = translateFieldError({ message: 'too_small', types: { limit: '0.1' } });
  expect(actual).toBe('Hãy nhập từ 0,1 trở lên.');
});
