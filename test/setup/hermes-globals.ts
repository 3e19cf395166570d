// Hermes lacks these, so Node must not hide their use.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
  Reflect.deleteProperty(Intl, name);
}
Object.defineProperty(globalThis.crypto, 'randomUUID', { value: undefined, configurable: true });
