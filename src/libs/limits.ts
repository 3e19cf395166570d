export const MAX_IMAGE_BYTE_COUNT = 20 * 1024 * 1024;
export const MAX_IMAGE_PIXEL_COUNT = 100_000_000;
/** Applies to one import from Photos, one share into the app and one share out of it. */
export const MAX_IMAGES_PER_TRANSFER = 50;
/** In code points. */
export const MAX_TAG_LENGTH = 32;
/** Refuses manual additions only: a merge never drops a tag. */
export const MAX_TAGS_PER_MEME = 20;
/** In code points. */
export const MAX_QUERY_LENGTH = 200;
/** In code points. Keeps a record far below the size limit of a cloud request. */
export const MAX_TEXT_LENGTH = 10_000;
/** A greater number of search results is shown as "999+". */
export const MAX_RESULT_COUNT = 999;
export const SEARCH_PAGE_SIZE = 30;
export const MAX_RECENT_SEARCH_COUNT = 10;
export const MAX_CATALOG_BYTE_COUNT = 5 * 1024 * 1024;
export const DELETED_RETENTION_DAYS = 30;

/** The image limits in the units that messages show. */
export const MAX_IMAGE_MEGABYTES = MAX_IMAGE_BYTE_COUNT / 1024 / 1024;
export const MAX_IMAGE_MEGAPIXELS = MAX_IMAGE_PIXEL_COUNT / 1_000_000;
