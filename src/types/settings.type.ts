import type { LanguagePreference } from './language.type';

export interface Settings {
  uiLanguage: LanguagePreference;
  syncEnabled: boolean;
  albumEnabled: boolean;
  favoritesEnabled: boolean;
}
