import type { ReactElement } from 'react';

import { deviceAddress } from '@/dev/browser/device';
import { ShareExtensionSection } from '@/dev/share-extension/panel-section';

import { CloudSection } from './cloud-section';
import { CatalogSection, ClockSection, DeviceSection, RecognitionSection } from './device-sections';
import { PhotosSection } from './photos-section';
import { SamplesSection } from './samples-section';
import { StoreSection } from './store-section';
import { useDevice } from './use-device';

const SECTIONS = [
  SamplesSection,
  ShareExtensionSection,
  DeviceSection,
  ClockSection,
  RecognitionSection,
  CatalogSection,
  CloudSection,
  StoreSection,
  PhotosSection,
];

export function DeveloperPanel({ getAppWindow }: { getAppWindow(): Window | null }): ReactElement {
  const { device, errorMessage } = useDevice(getAppWindow);
  const otherDevice = deviceAddress.device === 'a' ? 'b' : 'a';
  const otherDeviceQuery = new URLSearchParams({ ...deviceAddress, device: otherDevice });
  return (
    <aside aria-label="Developer panel">
      <header>
        <h1>Developer panel · device {deviceAddress.device}</h1>
        <a href={`/?${otherDeviceQuery}`} target="_blank" rel="noreferrer">
          Open device {otherDevice}
        </a>
      </header>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <div className="workbench-sections">
        {device && SECTIONS.map((PanelSection, index) => <PanelSection key={index} {...device} />)}
      </div>
    </aside>
  );
}
