import { createStore } from 'zustand/vanilla';
import type { Formatter } from '../utils/i18n/Formatter';
import type { Progress } from '../utils/ports/Progress';
import type { Store } from './Store';

/** Formats a message at render time, in the current language. */
export type FormatMessage = (format: Formatter) => string;

export interface Toast {
  readonly formatMessage: FormatMessage;
  readonly tone: 'accent' | 'warn' | 'danger';
}

export interface Confirmation {
  readonly title: string;
  readonly message: string;
  readonly confirm: string;
  readonly decline?: string;
  readonly danger?: boolean;
}

interface NoticesState {
  readonly toast: Toast | null;
  readonly confirmation: (Confirmation & { answer(confirmed: boolean): void }) | null;
  readonly task: {
    readonly title: string;
    readonly fraction: number | null;
    readonly cancel?: () => void;
  } | null;
}

interface NoticesActions {
  showInfo(formatMessage: FormatMessage): void;
  showWarning(formatMessage: FormatMessage): void;
  showError(error: unknown): void;
  dismissToast(): void;
  /** Resolves to whether the user confirmed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Runs `execute` behind a progress dialog and displays any error. Resolves to true on success. */
  runTask(
    title: string,
    execute: (progress: Progress) => Promise<unknown>,
    options?: { cancellable: boolean },
  ): Promise<boolean>;
}

export type NoticesStore = Store<NoticesState, NoticesActions>;

/** Lets the dialog render before a task blocks the JavaScript thread. */
const DIALOG_RENDER_DELAY_MS = 50;

export function createNoticesStore(): NoticesStore {
  const store = createStore<NoticesState>(() => ({ toast: null, confirmation: null, task: null }));
  const showError = (error: unknown): void =>
    store.setState({ toast: { formatMessage: (format) => format.error(error), tone: 'danger' } });

  return {
    ...store,
    showError,
    showInfo: (formatMessage) => store.setState({ toast: { formatMessage, tone: 'accent' } }),
    showWarning: (formatMessage) => store.setState({ toast: { formatMessage, tone: 'warn' } }),
    dismissToast: () => store.setState({ toast: null }),

    requestConfirmation: (confirmation) =>
      new Promise((resolve) => {
        store.getState().confirmation?.answer(false);
        const answer = (confirmed: boolean): void => {
          store.setState({ confirmation: null });
          resolve(confirmed);
        };
        store.setState({ confirmation: { ...confirmation, answer } });
      }),

    async runTask(title, execute, options) {
      if (store.getState().task) return false;
      const controller = new AbortController();
      const cancel = options?.cancellable ? () => controller.abort() : undefined;
      const report = (fraction: number | null): void => store.setState({ task: { title, fraction, cancel } });
      report(null);
      try {
        await new Promise((resolve) => setTimeout(resolve, DIALOG_RENDER_DELAY_MS));
        await execute({ report, signal: controller.signal });
        return true;
      } catch (error) {
        if (!controller.signal.aborted) showError(error);
        return false;
      } finally {
        store.setState({ task: null });
      }
    },
  };
}
