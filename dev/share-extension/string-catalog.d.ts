/** Metro serves a string catalog as an asset, and the import is its URL. */
declare module '*.xcstrings' {
  const url: string;
  export default url;
}
