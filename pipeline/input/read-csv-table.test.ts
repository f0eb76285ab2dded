import { encode } from 'iconv-lite';

import { writeTemporaryFile } from '@/dev/testing/pipeline-fixture';

import { readCsvTable } from './read-csv-table';

const TABLE = '축제명,내용,비고\n솔밭 축제,"노래, 춤",\n똠얌 잔치,"첫째 줄\n둘째 줄",무료\n';
const EXPECTED_ROWS = [
  { 축제명: '솔밭 축제', 내용: '노래, 춤' },
  { 축제명: '똠얌 잔치', 내용: '첫째 줄\n둘째 줄' },
];

function readTable(content: string | Uint8Array) {
  return readCsvTable(writeTemporaryFile('table.csv', content), ['축제명', '내용']);
}

it.each([
  ['UTF-8', TABLE],
  ['UTF-8 with a byte order mark', `\ufeff${TABLE}`],
  ['CP949, with a syllable that EUC-KR lacks', encode(TABLE, 'cp949')],
  ['UTF-16', encode(TABLE, 'utf16le', { addBOM: true })],
  ['decomposed Hangul', TABLE.normalize('NFD')],
  ['CRLF line endings', TABLE.replaceAll('\n', '\r\n')],
  ['semicolons', TABLE.replace(/,(?! )/g, ';')],
  ['tabs', TABLE.replace(/,(?! )/g, '\t')],
  ['title rows', `전국 축제 현황, 2027\n\n${TABLE}`],
  ['blank rows', `\n${TABLE}\n,,\n`],
])('reads a table saved with %s', (_, content) => {
  expect(readTable(content)).toEqual(EXPECTED_ROWS);
});

it('ignores the case of the header', () => {
  expect(readCsvTable(writeTemporaryFile('table.csv', 'Name,TYPE\n솔밭시장,시장'), ['name', 'type'])).toEqual(
    [{ name: '솔밭시장', type: '시장' }],
  );
});

it('names the file, the header line and a missing column', () => {
  expect(() => readTable('제목\n축제명,비고\n솔밭 축제,무료')).toThrow(/table\.csv:2: missing column 내용$/);
});

it('counts the lines inside quoted cells when it reports a truncated row', () => {
  expect(() => readTable(`${TABLE}잘린 줄`)).toThrow('table.csv:5: expected 3 cells, found 1');
});

it('rejects an unclosed quote', () => {
  expect(() => readTable(`${TABLE}축제,"열린 따옴표,`)).toThrow('table.csv:5: invalid CSV');
});

it('rejects an empty file', () => {
  expect(() => readTable('')).toThrow('table.csv:1: missing column 축제명, 내용');
});
