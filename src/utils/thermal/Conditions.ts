/** What lies between a surface's true temperature and the one the camera sees. */
export interface Conditions {
  readonly emissivity: number;
  readonly distanceM: number;
  readonly reflectedTempC: number;
  readonly airTempC: number;
  readonly humidityPct: number;
}

export interface Limits {
  readonly min: number;
  readonly max: number;
}

export const DEFAULT_CONDITIONS: Conditions = {
  emissivity: 0.95,
  distanceM: 1,
  reflectedTempC: 20,
  airTempC: 20,
  humidityPct: 50,
};

/** What the user may enter. The core also takes a distance of 0, meaning no air. */
export const CONDITION_LIMITS: Record<keyof Conditions, Limits> = {
  emissivity: { min: 0.1, max: 1 },
  distanceM: { min: 0.1, max: 50 },
  reflectedTempC: { min: -60, max: 500 },
  airTempC: { min: -40, max: 60 },
  humidityPct: { min: 0, max: 100 },
};

export function isWithin(value: number, { min, max }: Limits): boolean {
  return value >= min && value <= max;
}

/** Below this a surface mostly mirrors its surroundings. */
export const RELIABLE_EMISSIVITY = 0.6;

export function isReliable(emissivity: number): boolean {
  return emissivity >= RELIABLE_EMISSIVITY;
}
