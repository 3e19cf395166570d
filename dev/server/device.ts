import { join } from 'node:path';

import { recognizeText } from '@/dev/ocr/ocr-client';
import type { DeviceAddress } from '@/dev/protocol';
import { createFileKeyValueStore } from '@/dev/stand-ins/key-value-store';
import type { OcrService, SqlDatabase } from '@/src/types/platform';
import type { FakeClock } from '@/test/support/fake-system';
import { createTestPlatform, type TestPlatform } from '@/test/support/test-platform';

export interface PreviewState {
  clockOffsetMilliseconds: number;
  /** `fixed` returns the text set with `setOcrText`, or `ocr.defaultText`. */
  ocrEngine: 'real' | 'fixed';
  catalogFault: 'none' | 'unreachable' | 'serverError';
  catalogDelayMilliseconds: number;
  /** The number of store transactions so far. The page reports each new one to the app. */
  transactionCount: number;
}

/** One simulated iPhone. Its files are on disk; its faults, purchases and photos are in memory. */
export interface Device {
  platform: TestPlatform;
  ocrService: OcrService;
  state: PreviewState;
  /** The page load that owns the device. Calls from an earlier one are refused. */
  sessionId: string | null;
  database: SqlDatabase | null;
}

function createOffsetClock(state: PreviewState): FakeClock {
  return {
    getTime: () => Date.now() + state.clockOffsetMilliseconds,
    setTime(time) {
      state.clockOffsetMilliseconds = time - Date.now();
    },
    advanceTime(milliseconds) {
      state.clockOffsetMilliseconds += milliseconds;
    },
  };
}

export function createDevice(dataDirectory: string, address: DeviceAddress): Device {
  const state: PreviewState = {
    clockOffsetMilliseconds: 0,
    ocrEngine: 'real',
    catalogFault: 'none',
    catalogDelayMilliseconds: 0,
    transactionCount: 0,
  };
  const platform = createTestPlatform({
    directory: join(dataDirectory, address.cloud, 'devices', address.device),
    cloudDirectory: join(dataDirectory, address.cloud, 'cloud'),
    clock: createOffsetClock(state),
  });
  platform.keyValueStore = createFileKeyValueStore(platform.fileStore, platform.directory);
  platform.billingService.addTransactionListener(() => {
    state.transactionCount += 1;
  });
  const ocrService: OcrService = {
    async recognizeText(path) {
      // The fake runs first with either engine, so that its faults apply to both.
      const fixedLines = await platform.ocrService.recognizeText(path);
      return state.ocrEngine === 'real' ? recognizeText(path) : fixedLines;
    },
  };
  return { platform, ocrService, state, sessionId: null, database: null };
}

/** The fake album holds only hashes, so the server keeps a copy of each photo for the panel. */
export function getAssetPath(device: Device, assetId: string): string {
  return join(device.platform.directory, `photo=${encodeURIComponent(assetId)}`);
}

/** Closing the connection rolls back a transaction that the page left open. */
export async function endSession(device: Device): Promise<void> {
  device.sessionId = null;
  device.database = null;
  await device.platform.closeConnections();
}
