import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, SETTINGS_FORMAT, type Settings } from '../utils/formats/Settings';
import { createFormatter, type Formatter } from '../utils/i18n/Formatter';
import { bestLanguage } from '../utils/i18n/languages';
import type { Services } from '../utils/ports/Services';
import { createMirroredRecords } from '../utils/storage/MirroredRecords';
import type { NoticesStore } from './notices';
import type { Store } from './Store';

interface SettingsState extends Settings {
  /** The formatter for `language` and `unit`. Its identity changes only when one of them does. */
  readonly format: Formatter;
}

interface SettingsActions {
  load(): Promise<void>;
  /** Applies `changes` synchronously and persists them asynchronously. */
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = Store<SettingsState, SettingsActions>;

export function createSettingsStore(
  { files, records, phone }: Services,
  notices: NoticesStore,
): SettingsStore {
  const repository = createMirroredRecords({ files, records, name: 'preferences', format: SETTINGS_FORMAT });

  function attachFormatter(settings: Settings, previousFormat?: Formatter): SettingsState {
    const language = settings.language === 'system' ? bestLanguage(phone.languages()) : settings.language;
    const unchanged = previousFormat?.language === language && previousFormat.unit === settings.unit;
    return { ...settings, format: unchanged ? previousFormat : createFormatter(language, settings.unit) };
  }

  const store = createStore(() => attachFormatter(DEFAULT_SETTINGS));
  const applyChanges = (changes: Partial<Settings>): void =>
    store.setState((state) => attachFormatter({ ...state, ...changes }, state.format));
  // The system language can change while the app is in the background.
  phone.onForegroundChange(() => applyChanges({}));

  return {
    ...store,
    load: () => repository.load().then(({ values }) => values.forEach(applyChanges), notices.showError),
    updateSettings(changes) {
      applyChanges(changes);
      repository.save(store.getState()).catch(notices.showError);
    },
  };
}
