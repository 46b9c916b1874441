import type { Unsubscribe } from './ThermalDevice';

/** The small things that the app asks of the system. */
export interface Phone {
  readonly appVersion: string;
  /** The user's languages as codes such as `pl`, most wanted first. */
  languages(): string[];
  now(): Date;
  newId(): string;
  /** From a cryptographic source. */
  randomBytes(count: number): Uint8Array;
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  /** Replaces the default Back behaviour until unsubscribed. Only the most recent `listener` is called. */
  interceptBackButton(listener: () => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  vibrate(): void;
  copyText(text: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
