import { createProject } from '@/test/support/ios-project';

import { checkAutolinking } from './check-autolinking';

const PROJECT_FILES = {
  'package.json': JSON.stringify({ name: 'app', dependencies: { camera: '1.0.0' } }),
  'node_modules/camera/package.json': JSON.stringify({ name: 'camera', version: '1.0.0' }),
  'node_modules/camera/camera.podspec': '',
  'modules/local/ios/Local.podspec': '',
  'modules/local/expo-module.config.json': JSON.stringify({ platforms: ['apple'] }),
};

it('accepts a linked dependency and a linked local module', () => {
  expect(checkAutolinking(createProject(PROJECT_FILES))).toEqual([]);
});

it('reports a native dependency that is not linked', () => {
  const config = 'module.exports = { dependencies: { camera: { platforms: { ios: null } } } };';
  const rootDirectory = createProject({ ...PROJECT_FILES, 'react-native.config.js': config });

  expect(checkAutolinking(rootDirectory)).toEqual(['Autolinking does not resolve camera']);
});

it('reports a local module that is not linked', () => {
  const rootDirectory = createProject({
    ...PROJECT_FILES,
    'modules/local/expo-module.config.json': JSON.stringify({ platforms: ['android'] }),
  });

  expect(checkAutolinking(rootDirectory)).toEqual(['Autolinking does not resolve local']);
});
