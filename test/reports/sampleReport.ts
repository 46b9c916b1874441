import { encode } from 'jpeg-js';
import { EIGHT_REGIONS } from '../../bench/eightRegions';
import { REPORT_LIMITS } from '../../src/utils/formats/report/ReportContent';
import { DEFAULT_LOOK } from '../../src/utils/imaging/Look';
import { composeScene } from '../../src/utils/imaging/Scene';
import { DEFAULT_CONDITIONS } from '../../src/utils/thermal/Conditions';
import { REGION_NAME_MAX_LENGTH } from '../../src/utils/thermal/Region';

const jpeg = encode({ width: 48, height: 64, data: Buffer.alloc(48 * 64 * 4, 128) }).data;

/** An item whose 256×192 frame has the raw values that `rawAt` gives. */
export function sampleItem({
  rawAt = () => 20682,
  conditions = {},
  regions = [],
  referenceId = null,
  ...rest
} = {}) {
  const raw = Uint16Array.from({ length: 256 * 192 }, (_, i) => rawAt(i % 256, i >> 8));
  const calibration = { scale: 64, minC: -20, maxC: 150 };
  const frame = { width: 256, height: 192, raw, calibration, status: 'live', frameNo: 0, tsMs: 0 };
  const setup = { conditions: { ...DEFAULT_CONDITIONS, ...conditions }, regions, referenceId };
  return {
    scene: composeScene({ frame, visible: null, setup, look: DEFAULT_LOOK }),
    jpeg,
    camera: { model: 'InfiRay P2 Pro', serial: 'P2-0417', settingsVerified: true },
    takenAt: new Date(2027, 2, 4, 14, 5),
    fromVideo: false,
    comment: '',
    ...rest,
  };
}

export function sampleReport(fields = {}) {
  return {
    title: 'Main switchboard',
    client: 'Nowak Bakery',
    site: 'Mill Lane 4',
    inspector: 'A. Kowalska',
    date: new Date(2027, 2, 5),
    items: [sampleItem()],
    ...fields,
  };
}

/** All that the form allows, with every text made of `filler` and every note that a page can carry. */
export function fullestReport(filler, count = REPORT_LIMITS.items) {
  const text = (length) => ''.padEnd(length, filler);
  const breaks = 'W\n'.repeat(REPORT_LIMITS.commentLines - 1);
  const regions = EIGHT_REGIONS.map((region) => ({ ...region, name: text(REGION_NAME_MAX_LENGTH) }));
  // The widest numbers; every area out of range at both ends; everything out of range.
  const frames = [
    (x, y) => (x === 30 && y === 30 ? 18762 : 27000),
    (x, y) => [0, 27000, 65535][(x + y) % 3],
    () => 0,
  ];
  const kinds = frames.map((rawAt, i) =>
    sampleItem({
      rawAt,
      regions,
      referenceId: 'S1',
      conditions: { emissivity: 0.1, reflectedTempC: -10, distanceM: 50, airTempC: -40, humidityPct: 100 },
      camera: {
        model: 'Thermal Master P2 / Topdon TC001',
        serial: `${i}`.padEnd(32, '8'),
        settingsVerified: false,
      },
      fromVideo: true,
      comment: breaks + text(REPORT_LIMITS.comment - breaks.length - 3) + 'END',
    }),
  );
  const party = text(REPORT_LIMITS.party);
  const items = Array.from({ length: count }, (_, i) => kinds[i % kinds.length]);
  return sampleReport({
    title: text(REPORT_LIMITS.title),
    client: party,
    site: party,
    inspector: party,
    items,
  });
}
