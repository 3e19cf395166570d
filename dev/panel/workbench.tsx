import './workbench.css';

import { type ReactElement, useRef } from 'react';

import { deviceAddress } from '@/dev/browser/device';

import { DeveloperPanel } from './developer-panel';

/** The app runs in an iframe, so that its window, sheets and dialogs have the phone's size. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const frameQuery = new URLSearchParams({ ...deviceAddress, framed: '' });
  return (
    <main className="workbench">
      <iframe ref={frameRef} title="Quipbox" src={`/?${frameQuery}`} />
      <DeveloperPanel getAppWindow={() => frameRef.current?.contentWindow ?? null} />
    </main>
  );
}
