import { useCallback, useEffect, useState } from 'react';

import { controls } from '@/dev/browser/device';
import type { DeviceOutputs, DeviceState, DeviceStateChanges } from '@/dev/server/controls';

const POLL_INTERVAL_MILLISECONDS = 1500;

interface DeviceSnapshot {
  state: DeviceState;
  outputs: DeviceOutputs;
}

/** The props of every panel section. */
export interface PanelDevice extends DeviceSnapshot {
  /** Runs `action`, applies its effects to the app and shows its error, if any. */
  runAction(action: () => unknown): void;
  updateState(changes: DeviceStateChanges): void;
  triggerForeground(): void;
  shareFromAnotherApp(): Promise<void>;
  restartApp(): void;
}

export function useDevice(getAppWindow: () => Window | null): {
  device: PanelDevice | null;
  errorMessage: string | null;
} {
  const [snapshot, setSnapshot] = useState<DeviceSnapshot | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const refreshSnapshot = useCallback(
    () =>
      Promise.all([controls.getState(), controls.getOutputs()]).then(
        ([state, outputs]) => setSnapshot({ state, outputs }),
        error => setErrorMessage(String(error)),
      ),
    [],
  );

  useEffect(() => {
    void refreshSnapshot();
    const timer = setInterval(refreshSnapshot, POLL_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [refreshSnapshot]);

  async function runAction(action: () => unknown): Promise<void> {
    setErrorMessage(null);
    try {
      await action();
      await getAppWindow()?.previewPage?.synchronizeState();
    } catch (error) {
      setErrorMessage(String(error));
    }
    await refreshSnapshot();
  }

  function restartApp(): void {
    const appWindow = getAppWindow();
    // A page that is unloading cannot answer `synchronizeState`.
    delete appWindow?.previewPage;
    appWindow?.location.reload();
  }

  const device: PanelDevice | null = snapshot && {
    ...snapshot,
    runAction,
    updateState: changes => runAction(() => controls.updateState(changes)),
    triggerForeground: () => getAppWindow()?.previewPage?.triggerForeground(),
    shareFromAnotherApp: async () => getAppWindow()?.previewPage?.shareFromAnotherApp(),
    restartApp,
  };
  return { device, errorMessage };
}
