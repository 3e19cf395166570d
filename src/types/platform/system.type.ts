export interface Clock {
  /** Returns milliseconds since the epoch. */
  getTime(): number;
}

export type HapticKind = 'impact' | 'selection' | 'success';

export interface SystemService {
  createUuid(): string;
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  /** Reads the reachability state without making a request. */
  isOnline(): Promise<boolean>;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  playHaptic(kind: HapticKind): void;
  /** Records an error of a background job in the device's own log. */
  logError(error: unknown): void;
}

export interface BuildConfiguration {
  appVersion: string;
  catalogUrl: string;
  termsUrl: string;
  privacyUrl: string;
}
