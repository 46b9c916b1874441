import { glow, ink, part, type Field, type Layer } from '../painting/Layer';
import { box, curve, disc, EVERYWHERE, length, stroke, type Point, type Shape } from '../painting/Shape';
import { bell, facets, fade, hash, mottle, ramp } from '../painting/texture';
import { landmark } from './StandInScene';
import { tilted } from './tilted';

const ROOM_C = 30;
const PLASTIC = 0.95;
const CONTACTOR = { tempC: 54, riseK: 0, emissivity: PLASTIC };
const HOT_TERMINAL = { tempC: 78, riseK: 6, emissivity: PLASTIC };
const BAR = { tempC: 62, riseK: 0, emissivity: 0.65 };
const TAPE = { ...BAR, emissivity: 0.96 };
const FOIL = { tempC: ROOM_C, riseK: 0, emissivity: 0.04 };

const [HOT_X, HOT_Y] = [117, 54];
const [BROWN, BLUE, BLACK] = [0x7a4526, 0x2a62b8, 0x26282b];
/** How far its load has warmed each breaker above the room. */
const BREAKER_LOADS_K = [8, 13, 20, 10, 12, 19, 11, 6];

const fromFault = (x: number, y: number): number => length(x - HOT_X, y - HOT_Y);
const shadow = (shape: Shape): Layer => ink(shape, 0x000000, 0.7, 4);

function wire(points: readonly Point[], width: number, colour: number, tempC: Field, riseK?: Field): Layer {
  return part(curve(points, width), { tempC, riseK, emissivity: PLASTIC, colour, rimK: 3 });
}

function screw(x: number, y: number, radius: number, tempC: number): Layer[] {
  const tilt = hash(x, y) * radius * 0.35;
  const slot = stroke(
    [
      [x - radius * 0.45, y - tilt],
      [x + radius * 0.45, y + tilt],
    ],
    0.9,
  );
  return [
    part(disc(x, y, radius), { tempC, emissivity: 0.98, colour: 0x35373a }),
    part(disc(x, y, radius * 0.64), { tempC, emissivity: 0.4, colour: 0xc9ccd0 }),
    part(slot, { tempC, emissivity: 0.8, colour: 0x404040 }),
  ];
}

function cabinet(): Layer[] {
  const plateC: Field = (x, y) =>
    30 + 3 * ramp(y, 250, 10) + 0.6 * mottle(x, y / 2, 18) + 0.2 * mottle(x, y, 5);
  return [
    part(EVERYWHERE, { tempC: (_, y) => 27.6 - y / 200, emissivity: 0.92, colour: 0xb9b4a8 }),
    part(box(3, 3, 189, 253, 6), {
      tempC: (_, y) => 35.5 - y / 90,
      emissivity: 0.92,
      colour: 0xd9dbd8,
      rimK: 1.5,
    }),
    part(box(8, 8, 184, 248, 3), { tempC: plateC, emissivity: 0.9, colour: 0x8f9598, rimK: 1 }),
    ...[73, 130, 226].map((y) =>
      part(box(11, y - 6, 181, y + 6, 1), {
        tempC: 36,
        emissivity: 0.25,
        glintK: (atX, atY) => 1.6 * mottle(atX, atY * 9, 22) - 0.6,
        colour: 0xc3c8cc,
      }),
    ),
  ];
}

function neutralLoom(): Layer[] {
  return [0, 1, 2].map((strand) => {
    const path = [-14, 30, 80, 130, 180, 232, 272].map((y): Point => [
      172 + strand * 3.5 + 4 * hash(strand, y),
      y,
    ]);
    return wire(path, 4, BLUE, (_, y) => 37 + strand * 2 + 2 * bell(y - 180, 40));
  });
}

function breakerWire(loadK: number, index: number): Layer {
  const x = 27 + index * 18;
  const glandX = index < 4 ? 44 + index * 6 : 112 + index * 6;
  const path: Point[] = [
    [x, 50],
    [x, 29 + 3 * hash(index, 1)],
    [glandX, 14],
    [glandX, -14],
  ];
  if (x !== HOT_X) return wire(path, 4.4, index % 3 ? BROWN : BLACK, (_, y) => 34 + loadK * (0.6 + y / 250));
  const heat = (atX: number, atY: number): number => fade(fromFault(atX, atY), 42);
  return wire(
    path,
    5,
    BROWN,
    (atX, atY) => 40 + 40 * heat(atX, atY),
    (atX, atY) => 6 * heat(atX, atY),
  );
}

function breaker(loadK: number, index: number): Layer[] {
  const x = 27 + index * 18;
  const plastic = { emissivity: PLASTIC, riseK: loadK / 12 };
  const faceC: Field = (atX, atY) => 33 + loadK * (0.55 + 0.6 * bell(length(atX - x, (atY - 69) / 1.4), 10));
  return [
    part(box(x - 8.8, 47, x + 8.8, 98, 1.5), {
      ...plastic,
      tempC: 33 + loadK * 0.6,
      colour: 0xdedfda,
      rimK: 1.5,
    }),
    part(box(x - 8.4, 61, x + 8.4, 86, 1.5), { ...plastic, tempC: faceC, colour: 0xf4f4f0, rimK: 1 }),
    part(box(x - 4.8, 73, x + 4.8, 83, 1), { ...plastic, tempC: 35 + loadK * 1.25, colour: 0x55585c }),
    part(box(x - 5.4, 73, x + 5.4, 78.5, 1.5), { ...plastic, tempC: 32 + loadK * 0.45, colour: BLACK }),
    ink(box(x - 6, 64, x + 6, 65.2), 0xc8372d),
    ink(box(x - 6, 67.5, x + 1, 69.5), 0x55585c),
    ...screw(x, 54, 3.8, 35 + loadK),
    ...screw(x, 92, 3.8, 35 + loadK),
  ];
}

function looseTerminal(): Layer[] {
  return [
    glow(disc(HOT_X, HOT_Y - 2, 2), 52, 10, 2),
    glow(disc(HOT_X, HOT_Y, 3.5), 20, 20, 2.5),
    ink(disc(HOT_X, HOT_Y - 1, 5), 0x6b4a1e, 0.5, 4),
    part(disc(HOT_X, HOT_Y, 5.4), { ...HOT_TERMINAL, colour: 0x4d3c2a }),
    ink(disc(HOT_X, HOT_Y, 2.4), 0x8b7d68),
  ];
}

function contactor(): Layer[] {
  const body = box(70, 106, 122, 154, 3);
  const poles = [80, 96, 112];
  const bodyC: Field = (x, y) => 41 + 12 * ramp(length(x - 96, (y - 128) * 1.2), 36, 13);
  return [
    glow(body, 18, 4),
    shadow(body),
    ...poles.flatMap((x, pole) => [
      wire(
        [
          [x, 108],
          [x, 102],
          [63 + pole * 18, 103],
          [63 + pole * 18, 96],
        ],
        4.2,
        BROWN,
        47 - pole * 2,
      ),
      wire(
        [
          [x, 152],
          [x, 162],
          [x + 8, 166],
          [x + 8, 178],
        ],
        5,
        BLACK,
        (_, y) => 47 + 9 * ramp(y, 150, 180),
      ),
    ]),
    part(body, { tempC: bodyC, emissivity: PLASTIC, colour: 0x3c4146, rimK: 2.5 }),
    ...poles.flatMap((x) => [...screw(x, 111.5, 3.4, 54), ...screw(x, 147.5, 3.4, 53)]),
    part(box(80, 118, 112, 140, 4), { ...CONTACTOR, rimK: 1.5, colour: 0xe6e7e2 }),
    ink(box(84, 122, 108, 125), 0x2e8b57),
    ink(box(84, 129, 102, 130.5), 0x55585c),
    ink(box(84, 133, 96, 134.5), 0x55585c),
  ];
}

function cartridgeFuse(x: number, loadK: number): Layer[] {
  const cap = {
    tempC: ROOM_C + loadK,
    emissivity: 0.3,
    glintK: (atX: number) => 5 * bell(atX - x + 2, 2),
    colour: 0xcfd2d4,
  };
  const barrelC: Field = (_, y) => 34 + loadK * (0.55 + 0.45 * bell(y - 129, 11));
  return [
    glow(box(x - 4, 116, x + 4, 142, 4), 18, loadK / 6),
    wire(
      [
        [x, 96],
        [x, 176],
      ],
      4.4,
      BROWN,
      (_, y) => 36 + loadK / 3 + 11 * ramp(y, 146, 182),
    ),
    part(box(x - 6, 112, x + 6, 148, 2), {
      tempC: barrelC,
      riseK: 1,
      emissivity: 0.92,
      colour: 0xefe9da,
      rimK: 4,
    }),
    part(box(x - 6.6, 108, x + 6.6, 117, 1.5), cap),
    part(box(x - 6.6, 143, x + 6.6, 152, 1.5), cap),
  ];
}

function foil(): Layer[] {
  const sheet = box(15, 106, 64, 158, 5);
  const torn: Shape = { ...sheet, distance: (x, y) => sheet.distance(x, y) + 1.6 + 1.6 * mottle(x, y, 6) };
  // Each facet mirrors another part of the room; together they average to its temperature.
  const crumple = (x: number, y: number): number => facets(x + y / 2, y, 4);
  return [
    glow(sheet, 16, 2.5),
    shadow(torn),
    part(torn, {
      ...FOIL,
      glintK: (x, y) => 2.2 * crumple(x, y),
      colour: 0xc4c8ce,
      light: (x, y) => 1 + 0.28 * crumple(x, y),
    }),
  ];
}

function outgoingTerminal(index: number): Layer[] {
  const x = 26 + index * 12;
  const tempC = 40.5 + 4.5 * hash(index, 7);
  const bundleX = 66 + index * 5;
  const neutral = index % 3 === 2;
  return [
    wire(
      [
        [x, 234],
        [x, 245],
        [bundleX, 256],
        [bundleX, 272],
      ],
      3.8,
      neutral ? BLUE : BROWN,
      tempC + 1,
    ),
    part(box(x - 5.8, 216, x + 5.8, 236, 1.5), {
      tempC,
      emissivity: PLASTIC,
      colour: neutral ? BLUE : 0xb4b0a4,
      rimK: 2.5,
    }),
    ...screw(x, 221.5, 2.6, tempC + 4),
    ...screw(x, 230.5, 2.6, tempC + 4),
  ];
}

function busbar(): Layer[] {
  const bar = box(14, 172, 167, 205, 3);
  return [
    glow(box(20, 170, 161, 200, 8), 30, 9),
    shadow(bar),
    part(bar, {
      ...BAR,
      rimK: 4,
      glintK: (x, y) => 0.3 * mottle(x, y * 9, 14) + 26 * bell(y - 173, 1.3) * bell(x - 108, 48),
      colour: 0x80523a,
      light: (x, y) => 1 + 0.1 * mottle(x, y * 5, 18),
    }),
    part(box(35, 171.2, 77, 205.8, 1.5), { ...TAPE, rimK: 3.5, colour: 0x1b1c1e }),
    ...screw(24, 188, 5, 61),
    ...screw(157, 188, 5, 61),
  ];
}

/** A distribution board with a loose terminal, set up for finding the copper bar's emissivity. */
export const fuseBoard = tilted(-2, {
  title: 'Fuse board',
  conditions: { distanceM: 1, reflectedTempC: ROOM_C, airTempC: ROOM_C, humidityPct: 50 },
  warmingMs: 120_000,
  landmarks: {
    centre: landmark(box(86, 123, 106, 133), CONTACTOR),
    hotTerminal: landmark(disc(HOT_X, HOT_Y, 1), HOT_TERMINAL),
    foil: landmark(box(24, 116, 55, 148), FOIL),
    tape: landmark(box(42, 178, 70, 199), TAPE),
    bar: landmark(box(92, 178, 140, 199), BAR),
  },
  layers: [
    ...cabinet(),
    ...neutralLoom(),
    glow(box(24, 40, 156, 94, 10), 30, 3),
    shadow(box(18, 47, 162, 99)),
    ...BREAKER_LOADS_K.map(breakerWire),
    ...contactor(),
    ...cartridgeFuse(135, 27),
    ...cartridgeFuse(153, 13),
    ...BREAKER_LOADS_K.flatMap(breaker),
    ...looseTerminal(),
    ...Array.from({ length: 12 }, (_, index) => outgoingTerminal(index)).flat(),
    ...busbar(),
    ...foil(),
  ],
});
