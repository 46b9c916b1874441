import { Mutex } from 'async-mutex';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { impactAsync } from 'expo-haptics';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, BackHandler } from 'react-native';
import type { Phone } from '../ports/Phone';

/** Failures of haptics and keep-awake are not actionable for the user. */
const ignoreError = (): void => {};

export const expoPhone: Phone = {
  appVersion: Constants.expoConfig?.version ?? '',
  languages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  now: () => new Date(),
  newId: randomUUID,
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),

  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },

  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  // expo-keep-awake cannot deactivate a tag after the activity is destroyed, and a leftover tag turns every
  // later activation into a no-op. The tag is therefore active only in the foreground.
  keepAwake() {
    const tag = randomUUID();
    const queue = new Mutex();
    function setTagActive(active: boolean): void {
      queue
        .runExclusive(() => (active ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)))
        .catch(ignoreError);
    }
    setTagActive(true);
    const unsubscribe = expoPhone.onForegroundChange(setTagActive);
    return () => {
      unsubscribe();
      setTagActive(false);
    };
  },

  vibrate: () => void impactAsync().catch(ignoreError),

  async copyText(text) {
    await setStringAsync(text);
  },

  async openAppSettings() {
    const data = `package:${Constants.expoConfig?.android?.package}`;
    await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data });
  },
};
