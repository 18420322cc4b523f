import { en, ja } from './resources';

function listMessages(
  node: object,
  prefix = '',
): [key: string, message: string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listMessages(value, `${prefix}${key}.`),
  );
}

function listVariables(message: string): string[] {
  return [...message.matchAll(/\{\{(\w+)/g)].map(match => match[1]!);
}

test('no Japanese message uses a variable that its English message lacks', () => {
  const englishMessages = new Map(listMessages(en));

  const invalidKeys = listMessages(ja)
    .filter(([key]) => !key.endsWith('_one'))
    .filter(([key, message]) =>
      listVariables(message).some(
        name => !listVariables(englishMessages.get(key)!).includes(name),
      ),
    )
    .map(([key]) => key);

  expect(invalidKeys).toEqual([]);
});

test('each error code has one message, so the area order cannot change it', () => {
  const codes = Object.values(en).flatMap(area => Object.keys(area.errors));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual(
    [],
  );
});
