import { createRemote, type DeviceAddress, getDevicePath, type Remote } from '@/dev/protocol';
import type { DeviceControls } from '@/dev/server/controls';

const searchParameters = new URLSearchParams(location.search);

export const deviceAddress: DeviceAddress = {
  cloud: searchParameters.get('cloud') ?? 'default',
  device: searchParameters.get('device') ?? 'a',
};

export const deviceUrl = location.origin + getDevicePath(deviceAddress);

export const controls = createRemote<Remote<DeviceControls>>(`${deviceUrl}/controls`);

export function getFileUri(path: string): string {
  return `${deviceUrl}/file?path=${encodeURIComponent(path)}`;
}
