import { filterCaptures, NO_FILTER } from '../../src/utils/album/AlbumFilter';
import { buildAlbumRows } from '../../src/utils/album/buildAlbumRows';
import { parseTags } from '../../src/utils/album/tags';

const NOW = new Date(2027, 2, 4, 0, 30);

const createCapture = (id, date, fields) => ({
  id,
  createdAt: date.toISOString(),
  kind: 'photo',
  tags: [],
  ...fields,
});

const CAPTURES = [
  createCapture('midnight', new Date(2027, 2, 4, 0, 0), { tags: ['Żółty  dach'] }),
  createCapture('lastEvening', new Date(2027, 2, 3, 23, 59), { kind: 'log' }),
  createCapture('sixDaysAgo', new Date(2027, 1, 26, 8, 0), { tags: ['dach'] }),
  createCapture('sevenDaysAgo', new Date(2027, 1, 25, 23, 0)),
];

test.each([
  { filter: { date: 'today' }, expectedIds: ['midnight'] },
  { filter: { date: 'yesterday' }, expectedIds: ['lastEvening'] },
  { filter: { date: 'week' }, expectedIds: ['midnight', 'lastEvening', 'sixDaysAgo'] },
  { filter: { date: new Date(2027, 1).getTime() }, expectedIds: ['sixDaysAgo', 'sevenDaysAgo'] },
  { filter: { tag: ' żÓŁTY dach ' }, expectedIds: ['midnight'] },
  { filter: { kind: 'log' }, expectedIds: ['lastEvening'] },
  { filter: { date: 'today', tag: 'dach' }, expectedIds: [] },
])('the filter $filter matches $expectedIds', ({ filter, expectedIds }) => {
  expect(filterCaptures(CAPTURES, { ...NO_FILTER, ...filter }, NOW).map(({ id }) => id)).toEqual(expectedIds);
});

test('parseTags trims tags and drops empty and duplicate ones', () => {
  expect(parseTags(' Roof , roof;;North  wall,')).toEqual(['Roof', 'North wall']);
});

test('each day has a heading and starts a new grid row', () => {
  const captures = [createCapture('a', NOW), createCapture('b', NOW), ...CAPTURES.slice(0, 2)];
  const rows = buildAlbumRows(captures, 2).map(
    (row) => row.day?.getDate() ?? row.captures.map(({ id }) => id),
  );
  expect(rows).toEqual([4, ['a', 'b'], ['midnight'], 3, ['lastEvening']]);
});
