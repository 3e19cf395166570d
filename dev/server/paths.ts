import { join } from 'node:path';

export const REPOSITORY_ROOT = join(__dirname, '../..');
export const CATALOG_DIRECTORY = join(REPOSITORY_ROOT, 'catalog/public');
