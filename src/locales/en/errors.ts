import type { ErrorCode } from '../../libs/app-error';
import {
  MAX_IMAGE_MEGABYTES,
  MAX_IMAGE_MEGAPIXELS,
  MAX_IMAGES_PER_TRANSFER,
  MAX_QUERY_LENGTH,
  MAX_TAG_LENGTH,
  MAX_TAGS_PER_MEME,
  MAX_TEXT_LENGTH,
} from '../../libs/limits';

export const errors: Record<ErrorCode, string> = {
  databaseUnreadable:
    'The library can’t be read right now. Nothing has been deleted. Try again, or restart your iPhone.',
  databaseTooNew:
    'This library was saved by a newer version of Quipbox. Update the app to open it.',
  diskFull: 'Your iPhone is out of storage. Free up some space and try again.',
  fileMissing: 'The image file can’t be found.',
  fileEmpty: 'The file is empty.',
  fileTooLarge: `The image is larger than ${MAX_IMAGE_MEGABYTES} MB.`,
  formatUnsupported: 'Only JPEG, PNG, HEIC, WebP and GIF images can be saved.',
  imageTooManyPixels: `The image is larger than ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
  imageUndecodable: 'The image is damaged and can’t be opened.',
  recognitionTimeout: 'Reading the text took too long. Try again.',
  textTooLong: `The text can have up to ${MAX_TEXT_LENGTH} characters.`,
  tagEmpty: 'Type a tag first.',
  tagTooLong: `A tag can have up to ${MAX_TAG_LENGTH} characters.`,
  tagLimitReached: `A meme can have up to ${MAX_TAGS_PER_MEME} tags.`,
  queryTooLong: `A search can have up to ${MAX_QUERY_LENGTH} characters.`,
  tooManyImages: `Choose up to ${MAX_IMAGES_PER_TRANSFER} images at a time.`,
  shareFailed: 'The other app didn’t accept the image. Try again, or copy it instead.',
  downloadFailed: 'The download failed. Check your connection and try again.',
  archiveDamaged: 'The ZIP file is damaged and can’t be opened.',
  cloudSignedOut: 'Sync off: not signed in to cloud storage on this device',
  cloudUnreachable: 'Cloud storage can’t be reached. Sync will try again later.',
  cloudBusy: 'Cloud storage is busy. Sync will try again shortly.',
  cloudFull: 'Your cloud storage is full. Free up some space to keep syncing.',
  cloudCursorExpired: 'Sync is out of date and will check your whole library again.',
  cloudDataDeleted:
    'Quipbox’s data was deleted from your cloud storage. The memes on this iPhone are safe.',
  cloudFileMissing: 'An image is missing from your cloud storage. Sync will try again later.',
  storeUnavailable: 'The App Store can’t be reached. Check your connection and try again.',
  purchaseRefused: 'The App Store declined the purchase. Check your payment method and try again.',
  photoAccessDenied: 'Quipbox needs full access to Photos. You can allow it in Settings.',
  photoChangeRefused: 'Photos didn’t allow the change to the album.',
  unexpected: 'Something went wrong. Please try again.',
};
