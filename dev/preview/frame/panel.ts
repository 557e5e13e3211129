import type {DeviceCommand} from '../protocol';

export interface PanelProps {
  sendCommand(command: DeviceCommand): void;
}
