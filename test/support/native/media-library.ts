import { createRejection } from './rejection';

/** A model of the Swift classes of expo-media-library, to pass to `jest.mock`. */
export const libraryState = {
  permission: { status: 'granted', granted: true, accessPrivileges: 'all' },
  favoritesByAssetId: new Map<string, boolean>(),
  /** An album's id is its title. */
  assetIdsByAlbumId: new Map<string, string[]>(),
};

export const PermissionStatus = { UNDETERMINED: 'undetermined' };

export async function getPermissionsAsync() {
  return libraryState.permission;
}

export class Asset {
  constructor(readonly id: string) {}

  async getFavorite() {
    const isFavorite = libraryState.favoritesByAssetId.get(this.id);
    if (isFavorite === undefined) throw createRejection('ERR_ASSET_NOT_FOUND');
    return isFavorite;
  }

  async setFavorite(isFavorite: boolean) {
    await this.getFavorite();
    libraryState.favoritesByAssetId.set(this.id, isFavorite);
  }
}

export class Album {
  constructor(readonly id: string) {}

  static async get(title: string) {
    return libraryState.assetIdsByAlbumId.has(title) ? new Album(title) : null;
  }

  static async create(title: string) {
    libraryState.assetIdsByAlbumId.set(title, []);
    return new Album(title);
  }

  async getAssets() {
    return this.getAssetIds().map(id => new Asset(id));
  }

  async add(assets: Asset[]) {
    if (assets.some(asset => !libraryState.favoritesByAssetId.has(asset.id))) {
      throw createRejection('ERR_ASSET_COULD_NOT_BE_ADDED_TO_ALBUM');
    }
    this.getAssetIds().push(...assets.map(asset => asset.id));
  }

  async removeAssets(assets: Asset[]) {
    const keptIds = this.getAssetIds().filter(id => !assets.some(asset => asset.id === id));
    libraryState.assetIdsByAlbumId.set(this.id, keptIds);
  }

  private getAssetIds(): string[] {
    const assetIds = libraryState.assetIdsByAlbumId.get(this.id);
    if (!assetIds) throw createRejection('ERR_ALBUM_NOT_FOUND');
    return assetIds;
  }
}
