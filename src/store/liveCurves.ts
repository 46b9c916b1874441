import { createStore } from 'zustand/vanilla';
import type { Services } from '../utils/ports/Services';
import { getCurveRegions, measureSamples, type Curve } from '../utils/thermal/Curve';
import type { Region } from '../utils/thermal/Region';
import type { Setup } from '../utils/thermal/Setup';
import { reuseOrCreateThermometer, type Thermometer } from '../utils/thermal/Thermometer';
import type { ConnectionStore } from './connection';
import type { Instrument } from './instrument';
import type { Store } from './Store';

interface LiveCurvesState {
  /** The wall-clock time of second 0; null before the first live frame. */
  readonly startedAt: Date | null;
  readonly second: number;
  readonly curves: readonly Curve[];
}

export type LiveCurvesStore = Store<LiveCurvesState, unknown>;

const WINDOW_SECONDS = 600;

/** Serializes every input that affects the samples of `region`. */
function getCurveKey(region: Region | null, { conditions }: Setup): string {
  const emissivity = region?.emissivity ?? conditions.emissivity;
  return JSON.stringify([region?.id, region?.from, region?.to, { ...conditions, emissivity }]);
}

/** Samples each region at 1 Hz while connected and keeps the last `WINDOW_SECONDS`. */
export function createLiveCurvesStore(
  { device, phone }: Services,
  instrument: Instrument,
  connection: ConnectionStore,
): LiveCurvesStore {
  const createInitialState = (): LiveCurvesState => ({
    startedAt: null,
    second: 0,
    curves: getCurveRegions(instrument.getState().setup.regions).map((region) => ({ region, samples: [] })),
  });
  const store = createStore(createInitialState);
  let thermometer: Thermometer | undefined;
  let deviceId: string | undefined;
  let originTsMs: number | null = null;
  let sampledSecond = -1;

  // Discard the samples of each curve whose key changed, so a curve never mixes settings.
  instrument.subscribe(({ setup }, previous) => {
    if (setup === previous.setup) return;
    const samplesByKey = new Map(
      store.getState().curves.map(({ region, samples }) => [getCurveKey(region, previous.setup), samples]),
    );
    store.setState({
      curves: getCurveRegions(setup.regions).map((region) => ({
        region,
        samples: samplesByKey.get(getCurveKey(region, setup)) ?? [],
      })),
    });
  });

  // `tsMs` has a new origin on each connection, so recompute `originTsMs` from the wall clock.
  connection.subscribe(({ phase }) => {
    if (phase.type !== 'connected') originTsMs = null;
  });

  device.onFrame((frame) => {
    if (frame.status !== 'live') return;
    if (connection.getState().device?.id !== deviceId) {
      deviceId = connection.getState().device?.id;
      originTsMs = frame.tsMs;
      sampledSecond = -1;
      store.setState({ ...createInitialState(), startedAt: phone.now() });
    }
    const { startedAt, curves } = store.getState();
    originTsMs ??= frame.tsMs - Math.max(Number(phone.now()) - Number(startedAt), (sampledSecond + 1) * 1000);
    const second = Math.floor((frame.tsMs - originTsMs) / 1000);
    if (second <= sampledSecond) return;
    sampledSecond = second;

    const { conditions, regions } = instrument.getState().setup;
    thermometer = reuseOrCreateThermometer(frame.calibration, conditions, thermometer);
    const samples = measureSamples(frame, thermometer, regions, second);
    store.setState({
      second,
      curves: curves.map((curve, index) => ({
        ...curve,
        samples: [
          ...curve.samples.filter((sample) => sample.second > second - WINDOW_SECONDS),
          samples[index],
        ],
      })),
    });
  });

  return store;
}
