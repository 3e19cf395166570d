import Joi from 'joi';

import { LANGUAGES } from '@/src/types/language.type';
import type { Settings } from '@/src/types/settings.type';

export const DEFAULT_SETTINGS: Settings = {
  uiLanguage: 'system',
  syncEnabled: true,
  albumEnabled: false,
  favoritesEnabled: false,
};

export const settingsSchema = Joi.object<Settings>({
  uiLanguage: Joi.valid('system', ...LANGUAGES).default(DEFAULT_SETTINGS.uiLanguage),
  syncEnabled: Joi.boolean().default(DEFAULT_SETTINGS.syncEnabled),
  albumEnabled: Joi.boolean().default(DEFAULT_SETTINGS.albumEnabled),
  favoritesEnabled: Joi.boolean().default(DEFAULT_SETTINGS.favoritesEnabled),
}).unknown();
