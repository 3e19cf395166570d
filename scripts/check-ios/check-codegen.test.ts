import { createProject } from '@/test/support/ios-project';

import { checkCodegen } from './check-codegen';

function createProjectWithSpec(returnType) {
  const codegenConfig = { name: 'AppSpec', type: 'modules', jsSrcsDir: 'specs' };
  return createProject({
    'package.json': JSON.stringify({ name: 'app', codegenConfig }),
    'ios/App.xcodeproj/project.pbxproj': '',
    'specs/NativeCounter.ts': `
      import { TurboModule, TurboModuleRegistry } from 'react-native';
      export interface Spec extends TurboModule { getCount(): ${returnType}; }
      export default TurboModuleRegistry.getEnforcing<Spec>('Counter');`,
  });
}

it('accepts a valid native specification', () => {
  expect(checkCodegen(createProjectWithSpec('number'))).toEqual([]);
});

it('throws on a type that cannot cross the bridge', () => {
  expect(() => checkCodegen(createProjectWithSpec('symbol'))).toThrow('TSSymbolKeyword');
});
