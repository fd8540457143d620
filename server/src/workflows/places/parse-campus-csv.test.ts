import { expect, test } from 'vitest';
import { parseCampusCsv } from './parse-campus-csv';

const HEADER = 'name,city,state,latitude,longitude';
const ROW = 'St. René’s College,Austin,TX,30.28,-97.73';
const campus = {
  name: 'St. René’s College',
  city: 'Austin',
  state: 'TX',
  latitude: 30.28,
  longitude: -97.73,
};

const parseText = (text) => parseCampusCsv(Buffer.from(text));

test.each([
  ['plain rows', `${HEADER}\n${ROW}`],
  ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
  ['exponents', `${HEADER}\n${ROW}`.replace('30.28', '3.028E+01')],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  ['a title and empty rows', `Campuses,,,,\n,,,,\n${HEADER}\n\n${ROW}\n,,,,\n`],
  [
    'semicolons and decimal commas',
    'name;city;state;latitude;longitude\nSt. René’s College;Austin;TX;30,28;-97,73',
  ],
  [
    'quoted, reordered and extra columns',
    '"LON","Lat ","ID","State","City","NAME"\n"-97.73",30.28,7,TX, Austin ,"St. René’s College"',
  ],
])('reads a file with %s', (_description, text) => {
  expect(parseText(text)).toMatchObject([campus]);
});

test.each([
  ['UTF-16', Buffer.from(`\uFEFF${HEADER}\n${ROW}`, 'utf16le')],
  ['Windows-1252', Buffer.from(`${HEADER}\n${ROW}`.replace('’', '\x92'), 'latin1')],
])('reads a file in %s', (_encoding, content) => {
  expect(parseCampusCsv(content)).toMatchObject([campus]);
});

test.each([
  ['A College,Austin,TX,,-97.73', 'Line 3: latitude is ""'],
  ['A College,Austin,TX,95,-97.73', 'Line 3: latitude is "95"'],
  [',Austin,TX,30.28,-97.73', 'Line 3: name is ""'],
  ['A College,Austin,TX,30,28,-97,73', 'Line 3: more cells than the header'],
])('names the line of the invalid row %j', (row, expectedMessage) => {
  expect(() => parseText(`${HEADER}\n${ROW}\n${row}`)).toThrow(expectedMessage);
});

test('names the required columns when one is missing', () => {
  expect(() => parseText('name,city\nA College,Austin')).toThrow('state, latitude, longitude');
});
