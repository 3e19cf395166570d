import { writeFileSync, rmSync } from 'node:fs';

import { act, render, screen, userEvent } from '@testing-library/react-native';

import { RootProvider } from '@/src/providers/root.provider';
import { Text } from '@/src/components/ui';
import { renderApp } from '@/test/support/render-app';
import { createTestPlatform } from '@/test/support/test-platform';

import { App } from './App';

let platform;

beforeEach(() => {
  platform = createTestPlatform();
});

afterEach(() => platform.dispose());

it('opens the Library in the system language', async () => {
  platform.system.state.languageTags = ['zh-HK'];

  render(<App platform={platform} />);

  expect(await screen.findByTestId('tab-Library')).toHaveAccessibleName('圖庫');
});

it('applies a change of the language setting at once', async () => {
  const { services } = await renderApp();

  await act(() => services.settingsService.updateSettings({ uiLanguage: 'ja' }));

  expect(await screen.findByRole('heading', { name: 'ライブラリ' })).toBeOnTheScreen();
});

it('reports an unreadable database, and opens it on Retry once it is readable', async () => {
  writeFileSync(platform.databasePath, 'This is not a database. '.repeat(100));
  render(<App platform={platform} />);
  await screen.findByText(/The library can’t be read right now/);
  rmSync(platform.databasePath);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByTestId('tab-Library')).toBeOnTheScreen();
});

it('asks for an update when the database is newer than the app', async () => {
  const connection = await platform.openDatabase();
  await connection.executeSql('PRAGMA user_version = 9999');

  render(<App platform={platform} />);

  expect(await screen.findByText(/saved by a newer version of Quipbox/)).toBeOnTheScreen();
});

it('logs a rendering error and recovers on Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) throw new Error('Rendering failed');
    return <Text>Recovered</Text>;
  }
  render(
    <RootProvider system={platform.system}>
      <Child />
    </RootProvider>,
  );
  shouldThrow = false;

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  expect(platform.system.loggedErrors).toMatchObject([{ message: 'Rendering failed' }]);
  consoleError.mockRestore();
});
