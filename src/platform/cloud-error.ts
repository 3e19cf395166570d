import type { CloudFailure } from '@/modules/quipbox-cloud';
import { AppError } from '@/src/libs/app-error';

import { FILE_ERROR_CODES, type NativeErrorCodes } from './native-error';

/** The cases of `CKError.Code` that the app tells apart. */
export const CLOUD_KIT_CODES = {
  serviceUnavailable: 'CKErrorDomain:6',
  requestRateLimited: 'CKErrorDomain:7',
  notAuthenticated: 'CKErrorDomain:9',
  unknownItem: 'CKErrorDomain:11',
  serverRecordChanged: 'CKErrorDomain:14',
  assetFileNotFound: 'CKErrorDomain:16',
  changeTokenExpired: 'CKErrorDomain:21',
  zoneBusy: 'CKErrorDomain:23',
  quotaExceeded: 'CKErrorDomain:25',
  zoneNotFound: 'CKErrorDomain:26',
  limitExceeded: 'CKErrorDomain:27',
  userDeletedZone: 'CKErrorDomain:28',
  managedAccountRestricted: 'CKErrorDomain:32',
  assetNotAvailable: 'CKErrorDomain:35',
};

const CLOUD_ERROR_CODES: NativeErrorCodes = {
  ...FILE_ERROR_CODES,
  [CLOUD_KIT_CODES.serviceUnavailable]: 'cloudBusy',
  [CLOUD_KIT_CODES.requestRateLimited]: 'cloudBusy',
  [CLOUD_KIT_CODES.zoneBusy]: 'cloudBusy',
  [CLOUD_KIT_CODES.notAuthenticated]: 'cloudSignedOut',
  [CLOUD_KIT_CODES.managedAccountRestricted]: 'cloudSignedOut',
  [CLOUD_KIT_CODES.unknownItem]: 'cloudFileMissing',
  [CLOUD_KIT_CODES.assetNotAvailable]: 'cloudFileMissing',
  [CLOUD_KIT_CODES.assetFileNotFound]: 'fileMissing',
  [CLOUD_KIT_CODES.changeTokenExpired]: 'cloudCursorExpired',
  [CLOUD_KIT_CODES.quotaExceeded]: 'cloudFull',
  [CLOUD_KIT_CODES.zoneNotFound]: 'cloudDataDeleted',
  [CLOUD_KIT_CODES.userDeletedZone]: 'cloudDataDeleted',
};

/** Network errors and all other failures are `cloudUnreachable`, on which sync backs off. */
export function convertCloudFailure({ code, message, retryAfterSeconds }: CloudFailure): AppError {
  return new AppError(CLOUD_ERROR_CODES[code] ?? 'cloudUnreachable', `${code}: ${message}`, {
    retryAfterSeconds,
  });
}
