import type { SqlValue } from '@/src/types/platform';

/** A string literal, a quoted identifier or a comment, or else a `?` or `?N` placeholder. */
const TOKEN_PATTERN = /'[^']*'|"[^"]*"|--[^\n]*|\/\*[^]*?\*\/|\?(\d*)/g;

/**
 * react-native-sqlite-storage binds a string through `NSData.bytes`, which can be a null pointer
 * when the string is empty, and SQLite then binds NULL. Wraps those placeholders in `ifnull`.
 */
export function protectEmptyStrings(sql: string, parameters: SqlValue[]): string {
  if (!parameters.includes('')) return sql;
  let greatestNumber = 0;
  return sql.replace(TOKEN_PATTERN, (token: string, digits: string | undefined) => {
    if (digits === undefined) return token;
    const parameterNumber = digits === '' ? greatestNumber + 1 : Number(digits);
    greatestNumber = Math.max(greatestNumber, parameterNumber);
    return parameters[parameterNumber - 1] === '' ? `ifnull(${token}, '')` : token;
  });
}

/** React Native cuts a string at its first NUL, which would drop the rest of the text. */
export function removeNulCharacters(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}
