import catalogUrl from '@/ios/ShareExtension/Localizable.xcstrings';
import type { Language } from '@/src/types/language.type';

interface StringCatalog {
  strings: Record<string, { localizations: Record<Language, { stringUnit: { value: string } }> }>;
}

export type GetText = (key: string, ...values: (string | number)[]) => string;

/** Reads the extension's own string catalog, and fills in its format specifiers. */
export async function loadStrings(language: Language): Promise<GetText> {
  const response = await fetch(catalogUrl);
  const { strings }: StringCatalog = await response.json();

  return (key, ...values) =>
    strings[key].localizations[language].stringUnit.value.replace(
      /%(?:(\d)\$)?(?:lld|@)/g,
      (_, position = '1') => String(values[Number(position) - 1]),
    );
}
