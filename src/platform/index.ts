import type {Platform, Provider} from '../services/api/api.gen';
import type {Unsubscribe} from './common';
import type {
  CameraService,
  FileStore,
  ImagePicker,
  ImageService,
} from './images';
import type {PushService} from './push';

export type * from './common';
export type * from './images';
export type * from './push';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStorage {
  load(): Promise<string | null>;
  save(accessToken: string): Promise<void>;
  clear(): Promise<void>;
}

export interface ProviderCredentials {
  idToken: string;
  nonce: string;
  authorizationCode?: string;
  /** The name on the provider account, to prefill Profile setup. */
  suggestedName?: string;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(data: string): void;
  /** Called once, also when the connection never opened. */
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface LinkService {
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}

export type HapticEffect = 'tap' | 'impact' | 'success';

/** What only a phone has. Each entry point passes its own implementations. */
export interface PlatformServices {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  platform: Platform;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  camera: CameraService;
  imagePicker: ImagePicker;
  images: ImageService;
  files: FileStore;
  push: PushService;
  links: LinkService;
  /** Runs the provider's sign-in UI. Resolves to null on cancellation. */
  authorize(provider: Provider): Promise<ProviderCredentials | null>;
  openSocket(
    url: string,
    accessToken: string,
    listeners: SocketListeners,
  ): Socket;
  shareText(message: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  playHaptic(effect: HapticEffect): void;
  hideSplashScreen(): Promise<void>;
}
