const OPEN_FONT_LICENSE = 'SIL OFL 1.1';
const APACHE_LICENSE = 'Apache 2.0';

export const CREDITS = [
  {
    name: 'Figtree',
    use: 'typeface',
    author: 'The Figtree Project Authors',
    license: OPEN_FONT_LICENSE,
  },
  { name: 'Fluent Emoji', use: 'artwork', author: 'Microsoft', license: 'MIT' },
  {
    name: 'Anton',
    use: 'captions',
    author: 'The Anton Project Authors',
    license: OPEN_FONT_LICENSE,
  },
  {
    name: 'Noto Sans TC, Noto Sans JP',
    use: 'captions',
    author: 'Adobe',
    license: OPEN_FONT_LICENSE,
  },
  { name: 'Material Design Icons', use: 'icons', author: 'Pictogrammers', license: APACHE_LICENSE },
  { name: 'OpenCC', use: 'variants', author: 'Carbo Kuo', license: APACHE_LICENSE },
] as const;

/** The MIT License requires this notice to accompany the artwork. */
export const FLUENT_EMOJI_NOTICE = `Fluent Emoji: MIT License. Copyright (c) Microsoft Corporation.

Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:

The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.

THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.`;
