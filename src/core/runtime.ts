import type {PlatformServices} from '../platform';
import type {ServerSocket} from '../services/sync/ServerSocket';

/** The `extra` argument of thunks, listeners and the API's base query. */
export interface Runtime {
  services: PlatformServices;
  socket: ServerSocket;
}
