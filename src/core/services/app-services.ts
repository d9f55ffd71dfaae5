import type { ComponentType } from 'react';

import type { NumberFormat } from '../units/number-format';
import type { Gazetteer } from './gazetteer';
import type { MapViewProps } from './map-view';
import type { Printer } from './printer';
import type { UserFiles } from './user-files';

/** Synchronous storage that persists across launches. `setString` throws when the write fails. */
export interface KeyValueStorage {
  readonly getString: (key: string) => string | undefined;
  readonly setString: (key: string, value: string) => void;
}

export interface NetworkMonitor {
  /** Reports the current state and each change. Returns the unsubscribe function. */
  readonly subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

interface SharedFile {
  /** A file name without any directory part. */
  readonly name: string;
  readonly mimeType: string;
  /** The Apple uniform type identifier. */
  readonly typeIdentifier: string;
  readonly content: string;
}

/** The system share sheet. A dismissal resolves; a failure rejects. */
export interface Sharing {
  readonly shareText: (text: string) => Promise<void>;
  readonly shareFile: (file: SharedFile) => Promise<void>;
}

export interface Haptics {
  readonly playImpact: () => void;
  readonly playNotification: (type: 'success' | 'warning' | 'error') => void;
}

/** Everything that the app takes from its host. Each entry point constructs one. */
export interface AppServices {
  readonly MapView: ComponentType<MapViewProps>;
  readonly storage: KeyValueStorage;
  readonly network: NetworkMonitor;
  readonly fetch: typeof fetch;
  readonly gazetteer: Gazetteer;
  readonly files: UserFiles;
  readonly sharing: Sharing;
  readonly printer: Printer;
  readonly haptics: Haptics;
  /** Null when the build has no `PROPAGATION_SERVER_URL`. */
  readonly builtInServerUrl: string | null;
  readonly appVersion: string;
  /** The separators of the device's locale. */
  readonly numberFormat: NumberFormat;
}
