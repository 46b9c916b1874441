import { glow, ink, part, type Layer } from '../painting/Layer';
import { box, disc, EVERYWHERE, length } from '../painting/Shape';
import { bell, fade, mottle } from '../painting/texture';
import { landmark, type StandInScene } from './StandInScene';

const { abs, max, min, round } = Math;

const TILES = { tempC: 20.5, riseK: 0, emissivity: 0.93 };
const PLASTER = { tempC: 19.5, riseK: 0, emissivity: 0.93 };
const PUMP = { tempC: 27.5, riseK: 7, emissivity: 0.95 };

const SKIRTING_Y = 58;
const LAST_RUN = 9;
/** Where the pipe turns back, in pipe spacings from the camera. */
const [NEAR_BEND, FAR_BEND] = [8.6, 17.2];

/** Perspective: a place on the floor in pipe spacings, with run n of the pipe at `across` = n. */
function onFloor(value: (across: number, away: number) => number): (x: number, y: number) => number {
  return (x, y) => {
    const away = 2300 / (y + 62);
    return value(5 + ((x - 96) * away) / 300 + 0.16 * (12.1 - away), away);
  };
}

function distanceToPipe(across: number, away: number): number {
  const run = max(0, min(LAST_RUN, round(across)));
  const far = away > FAR_BEND;
  const leadsToWall = far && (run === 0 || run === LAST_RUN);
  if (leadsToWall || (!far && away > NEAR_BEND)) return abs(across - run);
  const bendAcross = run + ((run % 2 === 1) === far ? 0.5 : -0.5);
  return abs(length(across - bendAcross, away - (far ? FAR_BEND : NEAR_BEND)) - 0.5);
}

const grout = onFloor((across, away) => {
  const toJoint = (place: number): number => abs(place / 1.7 - round(place / 1.7));
  return bell(min(toJoint(across + 0.6), toJoint(away + 0.5)), 0.016);
});

/** From 0 on a cold floor to about 1 over the pipe where the water comes in. */
const pipeHeat = onFloor((across, away) => {
  const distance = distanceToPipe(across + 0.07 * mottle(across, away, 1.6), away);
  const spread = 0.5 * bell(distance, 0.24) + 0.5 * bell(distance, 0.75);
  return spread * (1 - 0.04 * across) * (1 + 0.07 * mottle(across + 40, away, 0.9));
});

function tiledFloor(): Layer {
  return part(box(-40, SKIRTING_Y, 240, 300), {
    ...TILES,
    tempC: (x, y) => TILES.tempC + (8 - 2 * grout(x, y)) * pipeHeat(x, y),
    riseK: (x, y) => 8 * pipeHeat(x, y),
    colour: 0xbdb2a0,
    light: (x, y) => 1 - 0.4 * grout(x, y) + 0.04 * mottle(x, y * 2, 14),
  });
}

function backWall(): Layer[] {
  const paint = { emissivity: 0.93, colour: 0xf3f2ee };
  return [
    glow(box(-40, 52, 240, 60), 18, 1.2, 1),
    part(box(-40, 51, 240, SKIRTING_Y), { ...paint, tempC: 21.6, riseK: 1.4, rimK: 0.5 }),
    part(box(118, -40, 166, SKIRTING_Y), { ...paint, tempC: 20.8, riseK: 0.4, rimK: 0.5 }),
    part(box(123, -40, 161, SKIRTING_Y - 0.5), {
      tempC: (x, y) => 19.4 - 1.6 * fade(SKIRTING_Y - y, 7) + 0.15 * mottle(x * 4, y, 16),
      emissivity: 0.9,
      colour: 0x8a5f3a,
      rimK: 0.8,
    }),
    part(box(126, 8, 136, 11, 1.5), { tempC: 22, emissivity: 0.6, colour: 0xc9ccd0 }),
  ];
}

function circulator(): Layer[] {
  const pump = box(22, 15, 48, 39, 5);
  const pipe = { ...PUMP, colour: 0xb8402f, rimK: 2.5 };
  return [
    glow(pump, 22, 1.6, 1.8),
    ink(pump, 0x000000, 0.5, 4),
    part(box(32.5, 30, 37.5, SKIRTING_Y + 1, 1), pipe),
    part(box(-40, 24.5, 30, 29.5), pipe),
    part(pump, { ...pipe, tempC: 25.5, colour: 0x30343a }),
    part(disc(35, 27, 8.5), { ...pipe, colour: 0xd8dadc, rimK: 1 }),
  ];
}

/** A tiled floor whose heating has just come on. The centre of the picture lies over a pipe. */
export const floor = {
  title: 'Underfloor heating',
  conditions: { distanceM: 2, reflectedTempC: 20, airTempC: 20, humidityPct: 50 },
  warmingMs: 70_000,
  landmarks: {
    wall: landmark(box(74, 10, 108, 32), PLASTER),
    pump: landmark(disc(35, 27, 2), PUMP),
  },
  layers: [part(EVERYWHERE, { ...PLASTER, colour: 0xd5dbd6 }), ...backWall(), tiledFloor(), ...circulator()],
} satisfies StandInScene;
