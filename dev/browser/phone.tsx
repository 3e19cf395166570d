import './phone.css';

import { type ReactElement, use } from 'react';

import { App } from '@/App';
import type { Platform } from '@/src/types/platform';

import { SystemBars } from './system-bars';

interface PhoneProps {
  platformPromise: Promise<Platform>;
  isFramed: boolean;
}

export function Phone({ platformPromise, isFramed }: PhoneProps): ReactElement {
  const platform = use(platformPromise);
  return (
    <>
      <App platform={platform} />
      {isFramed && <SystemBars />}
    </>
  );
}
