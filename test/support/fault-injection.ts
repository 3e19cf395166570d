import { createTestPlatform, type TestPlatform, type TestPlatformOptions } from './test-platform';

export const FAULT_MODES = [
  'a call fails',
  'a call takes effect and reports a failure',
  'the process ends',
] as const;

type FaultMode = (typeof FAULT_MODES)[number];

export interface FaultyRun {
  platform: TestPlatform;
  /** Runs `action` with the fault, and returns whether it resolved. */
  runWithFault(action: () => Promise<unknown>): Promise<boolean>;
  hasFaultFired(): boolean;
}

function createFaultyRun(
  mode: FaultMode,
  faultIndex: number,
  options?: TestPlatformOptions,
): FaultyRun {
  const platform = createTestPlatform(options);
  let isArmed = false;
  let callCount = 0;

  function interceptMethods(target, names: string[]) {
    for (const name of names) {
      const method = target[name];
      target[name] = async (...parameters) => {
        const callIndex = isArmed ? callCount++ : -1;
        if (mode === 'the process ends' ? callIndex < faultIndex : callIndex !== faultIndex) {
          return method(...parameters);
        }
        if (mode === 'a call takes effect and reports a failure') {
          await method(...parameters);
        }
        throw new Error(`Injected failure of ${name} at call ${callIndex}`);
      };
    }
    return target;
  }

  const { openDatabase, fileStore } = platform;
  platform.openDatabase = async () => interceptMethods(await openDatabase(), ['executeSql']);
  const { directories: _directories, getFileUri: _getFileUri, ...asyncMethods } = fileStore;
  interceptMethods(fileStore, Object.keys(asyncMethods));

  return {
    platform,
    hasFaultFired: () => callCount > faultIndex,
    async runWithFault(action) {
      isArmed = true;
      const [{ status }] = await Promise.allSettled([action()]);
      isArmed = false;
      return status === 'fulfilled';
    },
  };
}

/** Runs `scenario` with a fault at its first file or SQL call, then its second, up to its last. */
export async function injectFaultAtEachCall(
  mode: FaultMode,
  scenario: (run: FaultyRun) => Promise<void>,
  options?: TestPlatformOptions,
): Promise<void> {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const run = createFaultyRun(mode, faultIndex, options);
    await scenario(run).catch(error => {
      error.message = `With a fault at call ${faultIndex}: ${error.message}`;
      throw error;
    });
    if (!run.hasFaultFired()) {
      expect(faultIndex).toBeGreaterThan(0);
      return;
    }
  }
}
