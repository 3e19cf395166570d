export type PhotoAccess = 'full' | 'limited' | 'denied' | 'undetermined';

/**
 * The app's album in the system photo library. Without full access, every method but the first two
 * rejects with `photoAccessDenied`. A change that the user or the system refuses rejects with
 * `photoChangeRefused`. Asset ids that no longer exist are ignored.
 */
export interface PhotosAlbum {
  getAccess(): Promise<PhotoAccess>;
  /** Prompts only while access is undetermined. */
  requestAccess(): Promise<PhotoAccess>;
  /** Creates the album if it is absent, and returns its id. */
  ensureAlbum(title: string): Promise<string>;
  listAssetIds(albumId: string): Promise<string[]>;
  /** Searches the whole photo library, and returns the earliest modification first. */
  listAssetIdsModifiedSince(time: number, limit: number): Promise<string[]>;
  /** Returns the name of the imported file, or null when the asset no longer exists. */
  getAssetFileName(assetId: string): Promise<string | null>;
  assetExists(assetId: string): Promise<boolean>;
  /** Returns the SHA-256 of the asset's original bytes, or null when the asset no longer exists. */
  hashAsset(assetId: string): Promise<string | null>;
  /** Adds a photo to the photo library, in no album, and returns its id. Refuses WebP. */
  createAsset(path: string): Promise<string>;
  addAssets(albumId: string, assetIds: string[]): Promise<void>;
  /** Removes the assets from the album in one change, and keeps the photos. */
  removeAssets(albumId: string, assetIds: string[]): Promise<void>;
  isFavorite(assetId: string): Promise<boolean>;
  setFavorite(assetId: string, isFavorite: boolean): Promise<void>;
}
