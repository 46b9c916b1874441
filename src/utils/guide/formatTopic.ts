import { HIGH_GAIN } from '../camera/models';
import type { en } from '../i18n/catalogues/guide';
import type { Formatter } from '../i18n/Formatter';
import { DEFAULT_CONDITIONS, RELIABLE_EMISSIVITY } from '../thermal/Conditions';
import { LEAST_CONTRAST_K, TAPE_EMISSIVITY } from '../thermal/onSite';
import { CAMERA_ACCURACY } from '../thermal/uncertainty';
import { differenceIn, temperatureIn } from '../thermal/units';
import { SHINY_PIPE } from './shinyPipe';

export type TopicName = keyof typeof en.topics;

interface TopicText {
  readonly heading: string;
  readonly body?: string;
  /** A numbered list of steps or figure callouts. */
  readonly points?: readonly string[];
  readonly warning?: string;
}

/** The usual minimum indoor-outdoor temperature difference for a building survey. */
const BUILDING_CONTRAST_K = 10;
const GLASS_EMISSIVITY = 0.85;

/** Formats topic `name`, interpolating the app's limits in the current language and unit. */
export function formatTopic(name: TopicName, format: Formatter): TopicText {
  const { t, unit, unitSymbol, number, quantity, temperature } = format;
  const formatWholeTemperature = (celsius: number): string =>
    quantity(temperatureIn(unit, celsius), 0, unitSymbol);
  const formatWholeDifference = (kelvin: number): string =>
    quantity(differenceIn(unit, kelvin), 0, unitSymbol);
  return t(`guide.topics.${name}`, {
    returnObjects: true,
    accuracy: format.difference(CAMERA_ACCURACY.kelvin),
    accuracyShare: quantity(CAMERA_ACCURACY.share * 100, 0, '%'),
    rangeMin: formatWholeTemperature(HIGH_GAIN.minC),
    rangeMax: formatWholeTemperature(HIGH_GAIN.maxC),
    room: formatWholeTemperature(DEFAULT_CONDITIONS.reflectedTempC),
    pipeTrue: temperature(SHINY_PIPE.trueC),
    pipeShown: temperature(SHINY_PIPE.shownC),
    buildingContrast: formatWholeDifference(BUILDING_CONTRAST_K),
    leastContrast: formatWholeDifference(LEAST_CONTRAST_K),
    dullEmissivity: number(DEFAULT_CONDITIONS.emissivity, 2),
    reliableEmissivity: number(RELIABLE_EMISSIVITY, 2),
    tapeEmissivity: number(TAPE_EMISSIVITY, 2),
    glassEmissivity: number(GLASS_EMISSIVITY, 2),
  });
}
