import { createTestServices, restartServices } from '@/test/support/test-services';

it('keeps two overlapping updates across a restart', async () => {
  const services = await createTestServices();
  const { updateSettings } = services.settingsService;
  await Promise.all([updateSettings({ uiLanguage: 'ja' }), updateSettings({ syncEnabled: false })]);

  const { settingsService } = await restartServices(services);

  expect(settingsService.getSettings()).toMatchObject({ uiLanguage: 'ja', syncEnabled: false });
});

it('opens with the defaults when the stored settings are not JSON', async () => {
  const services = await createTestServices();
  await services.platform.keyValueStore.setItem('settings', '{');

  const { settingsService } = await restartServices(services);

  expect(settingsService.getSettings().uiLanguage).toBe('system');
});

it('keeps the previous value when the write fails', async () => {
  const { platform, settingsService } = await createTestServices();
  jest.spyOn(platform.keyValueStore, 'setItem').mockRejectedValue(new Error('Injected failure'));

  await expect(settingsService.updateSettings({ uiLanguage: 'ja' })).rejects.toThrow();

  expect(settingsService.getSettings().uiLanguage).toBe('system');
});
