import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from './languages';
import { getMessages } from './messages';

const SINGULAR_LANGUAGES = ['en', 'es', 'pt'];

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message) {
  return [...message.matchAll(/{{(\w+)/g)].map((match) => match[1]).sort();
}

function readAppSource() {
  return ['app', 'components', 'core', 'features', 'services']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((file) => path.join(directory, file)),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
}

const englishMessages = new Map(flattenMessages(getMessages('en')));

describe.each(LANGUAGES)('%s', (language) => {
  const messages = flattenMessages(getMessages(language));

  it('has the keys of English', () => {
    const expectedKeys = [...englishMessages.keys()].filter(
      (key) => SINGULAR_LANGUAGES.includes(language) || !key.endsWith('_one'),
    );

    expect(messages.map(([key]) => key).sort()).toEqual(expectedKeys.sort());
  });

  it('has the placeholders of English', () => {
    const mismatches = messages.filter(
      ([key, message]) =>
        listPlaceholders(message).join() !== listPlaceholders(englishMessages.get(key) ?? '').join(),
    );

    expect(mismatches).toEqual([]);
  });
});

it('has no key that the source does not use', () => {
  const source = readAppSource();
  const dynamicPrefixes = [...source.matchAll(/`(\w+\.[\w.]+\.)\$\{/g)].map((match) => match[1]);

  const unusedKeys = [...englishMessages.keys()]
    .map((key) => key.replace(/_\w+$/, ''))
    .filter(
      (key) => !source.includes(`'${key}'`) && !dynamicPrefixes.some((prefix) => key.startsWith(prefix)),
    );

  expect(unusedKeys).toEqual([]);
});
