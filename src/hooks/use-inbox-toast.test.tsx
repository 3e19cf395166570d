import { act, screen } from '@testing-library/react-native';

import { generateImage } from '@/test/support/images';
import { shareImage } from '@/test/support/inbox';
import { renderApp } from '@/test/support/render-app';
import { createTestServices } from '@/test/support/test-services';

it('says what arrived, and names the cause of a failure', async () => {
  const services = await createTestServices();
  await shareImage(services.platform, await generateImage());
  await shareImage(services.platform, new Uint8Array());

  await renderApp(services);
  await act(services.jobs.waitUntilIdle);

  expect(
    await screen.findByText('Added 1 shared meme 1 shared image wasn’t added. The file is empty.'),
  ).toBeOnTheScreen();
});

it('reports an import that ended before the first render, in the chosen language', async () => {
  const services = await createTestServices();
  await services.settingsService.updateSettings({ uiLanguage: 'ja' });
  await shareImage(services.platform, await generateImage());
  await services.inboxService.importEntries();

  await renderApp(services);

  expect(await screen.findByText('共有されたミームを1件追加しました')).toBeOnTheScreen();
});
