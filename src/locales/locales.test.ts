import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { RESOURCES } from '.';

const SOURCE_DIRECTORY = join(__dirname, '..');

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the names of its parameters. */
function getParametersByKey(language) {
  return Object.fromEntries(
    flattenMessages(RESOURCES[language].translation)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [
        key.replace(/_other$/, ''),
        [...new Set(text.match(/(?<=\{\{)\w+/g))].sort(),
      ]),
  );
}

function readSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
}

it.each(['zh-Hant', 'ja'])('has the English keys and parameters in %s', language => {
  expect(getParametersByKey(language)).toEqual(getParametersByKey('en'));
});

it('defines every key that the source names', () => {
  const definedKeys = Object.keys(getParametersByKey('en'));
  const usedKeys = readSource().match(/(?<=\bt\(\s*')[\w.]+(?=')/g);

  expect(usedKeys.filter(key => !definedKeys.includes(key))).toEqual([]);
});

it('has no unused key', () => {
  const source = readSource();
  // A template such as `errors.${code}` uses every key with that prefix.
  const prefixes = source.match(/(?<=`)\w+\.[\w.]*(?=\$\{)/g);

  const unusedKeys = Object.keys(getParametersByKey('en')).filter(
    key => !source.includes(`'${key}'`) && !prefixes.some(prefix => key.startsWith(prefix)),
  );

  expect(unusedKeys).toEqual([]);
});
