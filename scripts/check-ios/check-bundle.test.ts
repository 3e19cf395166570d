import { createProject } from '@/test/support/ios-project';

import { inspectBundle } from './check-bundle';

function createExport(sources, byteCount = 100) {
  return createProject({
    'dist/ios/index.hbc': new Uint8Array(byteCount),
    'dist/ios/index.hbc.map': JSON.stringify({ sources }),
  });
}

it('accepts app code, and a library with a directory named dev', () => {
  expect(inspectBundle(createExport(['/index.ts', '/node_modules/expo/dev/a.js']))).toEqual([]);
});

it.each(['/dev/stand-ins/volume.ts', '/test/support/images.ts', '/src/libs/a.test.ts'])(
  'reports %s in the bundle',
  source => {
    expect(inspectBundle(createExport([source]))).toEqual([expect.stringContaining(source)]);
  },
);

it('reports a bundle of 6 MB', () => {
  expect(inspectBundle(createExport([], 6_000_000))).toEqual([expect.stringContaining('limit')]);
});

it('reports an export without bytecode', () => {
  const rootDirectory = createProject({ 'dist/ios/index.js': '' });

  expect(inspectBundle(rootDirectory)).toEqual(['dist/ios holds no Hermes bytecode']);
});
