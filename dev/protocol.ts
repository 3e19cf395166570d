import { AppError, type ErrorCode } from '@/src/libs/app-error';

/** Devices with the same `cloud` sync with each other. */
export interface DeviceAddress {
  cloud: string;
  device: string;
}

export interface SerializedError {
  code?: ErrorCode;
  message: string;
  retryAfterSeconds?: number;
}

/** The object's methods as a remote caller sees them. */
export type Remote<Target> = {
  [Name in keyof Target]: Target[Name] extends (...args: infer Arguments) => infer Result
    ? (...args: Arguments) => Promise<Awaited<Result>>
    : never;
};

/** What the page of a running app offers to the developer panel and to Playwright. */
export interface PreviewPage {
  /** Applies the device's clock offset and store transactions to the running app. */
  synchronizeState(): Promise<void>;
  /** Sends the app to the background and brings it back. */
  triggerForeground(): void;
  /** Asks for images, shows the share extension's sheet for them, and then returns to the app. */
  shareFromAnotherApp(): Promise<void>;
}

declare global {
  interface Window {
    previewPage?: PreviewPage;
  }
}

export function getDevicePath({ cloud, device }: DeviceAddress): string {
  return `/api/${encodeURIComponent(cloud)}/${encodeURIComponent(device)}`;
}

export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof AppError)) return { message: (error as Error).message };
  return { code: error.code, message: error.message, retryAfterSeconds: error.retryAfterSeconds };
}

export async function readResult<Result>(response: Response): Promise<Result> {
  if (response.headers.get('Content-Type') === 'application/octet-stream') {
    return new Uint8Array(await response.arrayBuffer()) as Result;
  }
  const { result, error } = (await response.json()) as { result: Result; error?: SerializedError };
  if (!error) return result;
  throw error.code ? new AppError(error.code, error.message, error) : new Error(error.message);
}

/**
 * Returns an object whose method `name` posts its arguments to `<baseUrl>.<name>`. The members of
 * `localMembers` are answered without a request.
 */
export function createRemote<Target extends object>(
  baseUrl: string,
  localMembers: Partial<Target> = {},
): Target {
  return new Proxy(localMembers as Target, {
    get(target, name) {
      // `await` and React probe `then`, symbols and `$$typeof`, which are not remote methods.
      if (name in target || typeof name === 'symbol' || /^(then|toJSON|\$\$.*)$/.test(name)) {
        return Reflect.get(target, name);
      }
      return async (...args: unknown[]) => {
        const definedArguments = args.slice(0, args.findLastIndex(arg => arg !== undefined) + 1);
        const response = await fetch(`${baseUrl}.${name}`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(definedArguments),
        });
        return readResult(response);
      };
    },
  });
}
