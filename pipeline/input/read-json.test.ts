import { writeTemporaryFile } from '@/dev/testing/pipeline-fixture';

import { readJsonLines } from './read-json';

function readRows(content: string) {
  return readJsonLines(writeTemporaryFile('rows.jsonl', content), ['id']);
}

it('reads past a byte order mark, CRLF and blank lines, and turns numbers into text', () => {
  expect(readRows('\ufeff{"id":"1"}\r\n\r\n{"id":2}\r\n')).toEqual([{ id: '1' }, { id: '2' }]);
});

it.each([
  ['{"id":"2"', 'rows.jsonl:2: invalid JSON'],
  ['["2"]', 'rows.jsonl:2: Invalid input'],
  ['{"title":"솔밭"}', 'rows.jsonl:2: missing field "id"'],
])('names the line and the cause for %s', (line, message) => {
  expect(() => readRows(`{"id":"1"}\n${line}`)).toThrow(message);
});
