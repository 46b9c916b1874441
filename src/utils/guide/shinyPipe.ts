import { DEFAULT_CONDITIONS } from '../thermal/Conditions';
import { apparentCelsius, opticalPath, surfaceRadiance } from '../thermal/opticalPath';
import { celsiusAtRadiance } from '../thermal/radiance';

const TRUE_C = 60;
const POLISHED_COPPER = 0.03;
const apparentC = apparentCelsius(
  opticalPath({ ...DEFAULT_CONDITIONS, emissivity: POLISHED_COPPER }),
  TRUE_C,
);

/** The Guide's example: the true and displayed temperatures of a copper pipe at default conditions. */
export const SHINY_PIPE = {
  trueC: TRUE_C,
  shownC: celsiusAtRadiance(surfaceRadiance(opticalPath(DEFAULT_CONDITIONS), apparentC)),
};
