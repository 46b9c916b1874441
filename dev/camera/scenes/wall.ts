import { glow, ink, part, type Field, type Layer } from '../painting/Layer';
import { box, EVERYWHERE, length, stroke, type Shape } from '../painting/Shape';
import { bell, fade, mottle, ramp } from '../painting/texture';
import { landmark } from './StandInScene';
import { tilted } from './tilted';

const PLASTER = { tempC: 19, riseK: 0, emissivity: 0.93 };
const COLD_BRIDGE = { ...PLASTER, tempC: 14 };
const DAMP = { ...PLASTER, tempC: 14.8 };
const GLASS = { tempC: 13.5, riseK: 0, emissivity: 0.85 };
const PAINT = { emissivity: 0.93, colour: 0xf5f5f1 };

/** Mortar conducts better than the blocks, so the joints show through the plaster. */
function mortarJoints(x: number, y: number): number {
  const course = (y + 112) / 16;
  const alongBlock = ((x + 130) / 32 + (course & 1) / 2) % 1;
  const bed = bell((course % 1) * 16, 2) + bell(16 - (course % 1) * 16, 2);
  return 0.09 - 0.3 * (bed + (1 - bed) * bell((alongBlock - 0.5) * 32, 2));
}

function masonry(): Layer[] {
  const column = box(140, -40, 153, 240);
  const texture: Field = (x, y) => mortarJoints(x, y) + 0.12 * mottle(x, y, 9);
  return [
    part(EVERYWHERE, { ...PLASTER, colour: 0xe2d8c4, light: (x, y) => 1 - length(x - 70, y - 80) / 900 }),
    glow(EVERYWHERE, 1, texture),
    glow(column, 24, COLD_BRIDGE.tempC - PLASTER.tempC),
    glow(box(-40, 8, 240, 15), 24, (x, y) => -2.6 + 0.5 * mottle(x, y, 17)),
    part(box(-40, -40, 240, 12), {
      ...PAINT,
      tempC: (x, y) => 20.6 - (4 + 4.5 * bell(x - 146, 17)) * fade(12 - y, 8),
    }),
  ];
}

function dampPatch(): Layer[] {
  const patch = box(-10, 168, 52, 260, 30);
  const tideLine: Shape = {
    ...patch,
    distance: (x, y) => patch.distance(x, y) + 7 + 5 * mottle(x, y, 13) + 2 * mottle(x, y, 4.5),
  };
  return [glow(tideLine, 22, DAMP.tempC - PLASTER.tempC), ink(tideLine, 0x9c8a5e, 0.25, 2)];
}

function pane(left: number, right: number): Layer[] {
  const glass = box(left, 47, right, 115, 1);
  // The spacer between the sheets conducts, and cold air pools at the bottom.
  const tempC: Field = (x, y) =>
    GLASS.tempC - 3.4 * ramp(glass.distance(x, y), -7, 1) - 1.8 * ramp(y, 92, 118);
  return [
    part(glass, { ...GLASS, tempC, colour: 0xaecbe8, light: (_, y) => 0.9 + y / 500 }),
    ink(box(left + 1, 98, right - 1, 114), 0x6f8468, 0.8, 1),
  ];
}

function casement(): Layer[] {
  const frame = box(20, 40, 112, 122, 1);
  return [
    glow(box(12, 31, 120, 38), 12, -1.5),
    glow(frame, 14, -2.6),
    part(frame, { ...PAINT, tempC: (x, y) => 17.8 - y / 70 + 0.2 * mottle(x, y, 12), rimK: 2 }),
    ...pane(27, 61),
    ...pane(71, 105),
    part(box(65.5, 42, 66.5, 120), { ...PAINT, tempC: 13.5, colour: 0x9a9a98 }),
    part(box(66.5, 76, 69.5, 90, 1.5), { tempC: 16, emissivity: 0.3, colour: 0xa9adb2 }),
    // A draught through the seal at one corner.
    glow(
      stroke(
        [
          [110, 104],
          [110, 120],
          [98, 120],
        ],
        1,
      ),
      14,
      (x, y) => -3.2 - mottle(x - y, (x + y) / 6, 3),
    ),
    part(box(15, 122, 117, 126, 1), { ...PAINT, tempC: (x) => 17 + 3.5 * bell(x - 88, 30), riseK: 0.5 }),
  ];
}

function radiator(): Layer[] {
  const waterC = (x: number, y: number): number => 23 + 6.5 * ramp(y + (122 - x) / 5, 222, 156);
  const pipe = (x: number, tempC: number): Layer =>
    part(box(x - 1.8, 200, x + 1.8, 232), { ...PAINT, tempC, riseK: 2, rimK: 1.5 });
  return [
    glow(
      box(66, 140, 116, 200, 10),
      24,
      (x, y) => (2.6 + 0.6 * mottle(x, y / 5, 7)) * ramp(y, 112, 160),
      (_, y) => ramp(y, 120, 160),
    ),
    ink(box(61, 158, 123, 213), 0x000000, 0.45, 4),
    pipe(64, 23.5),
    pipe(118, 30),
    part(box(62, 159, 120, 207), {
      ...PAINT,
      tempC: (x, y) => waterC(x, y) - 1.8,
      riseK: 2,
      colour: 0xa8a8a4,
    }),
    ...Array.from({ length: 8 }, (_, rib) =>
      part(box(60.5 + rib * 7.7, 155, 67.3 + rib * 7.7, 211, 3.4), {
        ...PAINT,
        tempC: waterC,
        riseK: 2,
        rimK: 1,
      }),
    ),
  ];
}

function floorEdge(): Layer[] {
  const chill = (x: number): number => 2 + 4 * bell(x - 146, 18) + 2.5 * bell(x - 22, 24);
  const grain = (x: number, y: number): number => mottle(((x - 96) * 90) / (y - 140), y / 12, 5);
  return [
    part(box(-40, 230, 240, 300), {
      tempC: (x, y) => 19 - 1.3 * chill(x) * fade(y - 230, 13 + 4 * grain(x, y)),
      emissivity: 0.9,
      colour: 0xa47a4c,
      light: (x, y) => 1 + 0.1 * grain(x, y),
    }),
    part(box(-40, 222, 240, 230), { ...PAINT, tempC: (x, y) => 19.4 - chill(x) - 1.8 * ramp(y, 224, 231) }),
  ];
}

/** An outside wall in winter, seen from the room: a window, a concrete column and rising damp. */
export const wall = tilted(1.5, {
  title: 'Wall and window',
  conditions: { distanceM: 3, reflectedTempC: 20, airTempC: 20, humidityPct: 50 },
  warmingMs: 180_000,
  landmarks: {
    dryWall: landmark(box(12, 136, 40, 152), PLASTER),
    glass: landmark(box(36, 58, 52, 90), GLASS),
    coldBridge: landmark(box(142, 64, 151, 112), COLD_BRIDGE),
    dampPatch: landmark(box(12, 188, 34, 216), DAMP),
  },
  layers: [...masonry(), ...dampPatch(), ...casement(), ...floorEdge(), ...radiator()],
});
