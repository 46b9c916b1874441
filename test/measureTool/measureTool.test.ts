import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseRequest } from '../../dev/measure/parseRequest';

const folder = mkdtempSync(join(tmpdir(), 'kelvmark-'));
const file = join(folder, 'dump.bin');
const run = (...args) =>
  spawnSync('npm', ['run', '-s', 'measure', '--', file, ...args], { encoding: 'utf8' });

beforeAll(() =>
  writeFileSync(
    file,
    Buffer.concat([Buffer.of(0xff), Buffer.from(Uint16Array.of(18250, 20682, 65535).buffer)]),
  ),
);
afterAll(() => rmSync(folder, { recursive: true }));

test('it prints each reading with its text, place and uncertainty', () => {
  const { centre, frame, regions } = JSON.parse(
    run('--size=3x1', '--offset=1', '--region=line:1,0,0,0').stdout,
  );
  expect(centre).toEqual({
    celsius: expect.closeTo(51.6, 1),
    text: '51.6\u00a0°C',
    uncertainty: expect.closeTo(2.2, 1),
  });
  expect(frame).toMatchObject({
    min: { text: '11.5\u00a0°C', x: 0, y: 0 },
    max: { celsius: null, text: 'Out of range', uncertainty: null, x: 2, y: 0 },
    avg: { celsius: null },
    stdDev: null,
    pixels: 3,
  });
  expect(regions).toMatchObject([{ max: { x: 1 }, stdDev: expect.closeTo(20.05, 1), pixels: 2 }]);
});

test.each([
  [['--size=4x1'], /too short/],
  [['--size=3x1', '--air', '-5'], /--air/],
])('%j gets one line and a failing exit', (args, message) => {
  const { status, stdout, stderr } = run(...args);
  expect([status, stdout]).toEqual([2, '']);
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(message)]);
});

test('options are read as people type them', () => {
  expect(
    parseRequest([
      'f',
      '--size=4 X 3',
      '--emissivity=0,5',
      '--reflected=−5',
      '--unit=f',
      '--distance=0',
      '--region=Spot: 1, 2',
    ]),
  ).toMatchObject({
    size: { width: 4, height: 3 },
    conditions: { emissivity: 0.5, reflectedTempC: -5, distanceM: 0 },
    unit: 'F',
    regions: [{ type: 'spot', from: { x: 1, y: 2 } }],
  });
});

test.each([
  '--size=0x4',
  '--offset=-2',
  '--range=150,-20',
  '--range=0,5,20',
  '--emissivity=95',
  '--humidity=',
  '--unit=K',
  '--region=spot:4,0',
  '--region=box:1,1',
  '--region=spot:1.5,1',
  '--colour=red',
])('%s is refused by name', (option) =>
  expect(() => parseRequest(['f', '--size=4x3', option])).toThrow(option.split('=')[0]),
);
