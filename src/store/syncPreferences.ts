import { shallow } from 'zustand/vanilla/shallow';
import { DEFAULT_LOOK, type Look } from '../utils/imaging/Look';
import type { ConnectionStore } from './connection';
import type { Instrument } from './instrument';
import type { SettingsStore } from './settings';

type DisplayPreferences = Pick<Look, 'palette' | 'textSize' | 'superResolution'>;

const pickDisplayPreferences = ({
  palette,
  textSize,
  superResolution,
}: DisplayPreferences): DisplayPreferences => ({
  palette,
  textSize,
  superResolution,
});

/** Synchronizes the live instrument and the stored settings in both directions. */
export function syncPreferences(
  instrument: Instrument,
  settings: SettingsStore,
  connection: ConnectionStore,
): void {
  settings.subscribe((current, previous) => {
    const { look, setup } = instrument.getState();
    if (!shallow(pickDisplayPreferences(current), pickDisplayPreferences(look)))
      instrument.setLook(pickDisplayPreferences(current));
    // Apply a new `defaultEmissivity` only if the user has not overridden the previous default.
    if (
      current.defaultEmissivity !== previous.defaultEmissivity &&
      setup.conditions.emissivity === previous.defaultEmissivity
    ) {
      instrument.setConditions({ emissivity: current.defaultEmissivity });
    }
  });

  let isRestoring = false;
  connection.subscribe(({ device }, previous) => {
    if (!device || device.id === previous.device?.id) return;
    const defaults = {
      orientation: { rotation: device.uprightRotation, mirrored: false },
      alignment: DEFAULT_LOOK.alignment,
    };
    isRestoring = true;
    instrument.setLook(settings.getState().cameras[device.id] ?? defaults);
    isRestoring = false;
  });

  instrument.subscribe(({ look }, previous) => {
    if (look === previous.look || isRestoring) return;
    if (!shallow(pickDisplayPreferences(look), pickDisplayPreferences(settings.getState())))
      settings.updateSettings(pickDisplayPreferences(look));
    const { device } = connection.getState();
    const { orientation, alignment } = look;
    if (device && (orientation !== previous.look.orientation || alignment !== previous.look.alignment)) {
      settings.updateSettings({
        cameras: { ...settings.getState().cameras, [device.id]: { orientation, alignment } },
      });
    }
  });
}
