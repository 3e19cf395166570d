import { mergeRecognizedLines } from './merge-recognized-lines';

function createLine(text, language, confidence, box = {}) {
  return { text, language, confidence, box: { x: 0.1, y: 0.1, width: 0.8, height: 0.1, ...box } };
}

it('keeps one copy of a line that all three recognisers read', () => {
  const lines = ['ja', 'zh', 'en'].map(language => createLine('MONDAY AGAIN', language, 1));

  expect(mergeRecognizedLines(lines)).toEqual({ value: 'MONDAY AGAIN', languages: ['en'] });
});

it('prefers the Chinese reading to garbled readings of the same line', () => {
  const lines = [
    createLine('今天不想上斑', 'ja', 0.5),
    createLine('今天不想上班', 'zh', 0.5, { x: 0.11 }),
    createLine('#X%/t#', 'en', 0.5),
  ];

  expect(mergeRecognizedLines(lines)).toEqual({ value: '今天不想上班', languages: ['zh'] });
});

it('prefers a kana-rich reading to a more confident one without kana', () => {
  const lines = [createLine('王大月曜日大', 'zh', 0.65), createLine('また月曜日だ', 'ja', 0.5)];

  expect(mergeRecognizedLines(lines)).toEqual({ value: 'また月曜日だ', languages: ['ja'] });
});

it('prefers a mixed line to a more confident reading of its Latin part', () => {
  const lines = [
    createLine('DEADLINE', 'en', 1, { width: 0.6 }),
    createLine('DEADLINE 到了', 'zh', 0.5),
  ];

  expect(mergeRecognizedLines(lines).value).toBe('DEADLINE 到了');
});

it('drops a garbled line that spans two accepted lines', () => {
  const lines = [
    createLine('left', 'en', 1, { width: 0.35 }),
    createLine('right', 'en', 1, { x: 0.55, width: 0.35 }),
    createLine('1e仟 r!9ht', 'zh', 0.3),
  ];

  expect(mergeRecognizedLines(lines).value).toBe('left\nright');
});

it('keeps two slanted lines of one recogniser whose boxes overlap', () => {
  const lines = [
    createLine('upper', 'en', 1, { height: 0.4 }),
    createLine('lower', 'en', 1, { y: 0.2, height: 0.4 }),
  ];

  expect(mergeRecognizedLines(lines).value).toBe('upper\nlower');
});

it.each([
  ['a low-confidence line', createLine('noise', 'en', 0.1)],
  ['a line without letters or digits', createLine('• — |', 'en', 1)],
])('drops %s', (_description, line) => {
  expect(mergeRecognizedLines([line])).toEqual({ value: '', languages: [] });
});

it('orders lines from top to bottom, then from left to right', () => {
  const lines = [
    createLine('third', 'en', 1, { y: 0.8 }),
    createLine('second', 'en', 1, { x: 0.6, y: 0.09, width: 0.3 }),
    createLine('first', 'en', 1, { width: 0.3 }),
  ];

  expect(mergeRecognizedLines(lines).value).toBe('first\nsecond\nthird');
});

it('keeps one copy of a line that occurs twice in the image', () => {
  const lines = [createLine('no', 'en', 1), createLine('no', 'en', 1, { y: 0.6 })];

  expect(mergeRecognizedLines(lines).value).toBe('no');
});

it('orders vertical columns from right to left', () => {
  const column = { width: 0.1, height: 0.6 };
  const lines = [
    createLine('やってくる', 'ja', 0.5, { ...column, x: 0.6 }),
    createLine('月曜日が', 'ja', 0.5, { ...column, x: 0.8 }),
  ];

  expect(mergeRecognizedLines(lines).value).toBe('月曜日が\nやってくる');
});

it('prefers a confident line to a longer garbled reading of it', () => {
  const lines = [createLine('MONDAY AGAIN', 'en', 1), createLine('MONDAYAGAIN一', 'zh', 0.3)];

  expect(mergeRecognizedLines(lines).value).toBe('MONDAY AGAIN');
});
