import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import { findButton } from '@/test/support/screens';
import {
  interceptNextCall,
  listCloudRecords,
  syncDevices,
  writeCloudRecord,
} from '@/test/support/sync-devices';
import { createTestServices, saveMeme } from '@/test/support/test-services';

const findHeading = name => screen.findByRole('heading', { name });

/** Opens Settings on a library that has synced once. `arrange` runs before the launch. */
async function openSettings(arrange = () => {}) {
  const services = await createTestServices();
  await saveMeme(services, { text: 'monday' });
  await syncDevices(services);
  const cloud = services.platform.syncStore.state;
  await arrange({ services, cloud });
  const { user } = await renderApp(services);
  await user.press(screen.getByTestId('tab-Settings'));
  return { services, cloud, user };
}

async function openCloudSync(arrange) {
  const app = await openSettings(arrange);
  await app.user.press(await findButton(/^Cloud sync/));
  return app;
}

describe('the Settings row', () => {
  it('shows that sync is on, and when it last ran', async () => {
    await openSettings();

    expect(await findButton('Cloud sync, Last synced just now')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Cloud sync' })).toBeChecked();
  });

  it('says that the device is not signed in', async () => {
    await openSettings(({ cloud }) => (cloud.accountId = null));

    expect(
      await screen.findByText('Sync off: not signed in to cloud storage on this device'),
    ).toBeOnTheScreen();
  });

  it('turns sync off', async () => {
    const { services, user } = await openSettings();

    await user.press(await screen.findByRole('switch', { name: 'Cloud sync' }));

    expect(await findButton('Cloud sync, Off')).toBeOnTheScreen();
    expect(services.settingsService.getSettings().syncEnabled).toBe(false);
  });
});

describe('the page', () => {
  it('shows an error with the time of the last success', async () => {
    await openCloudSync(({ services, cloud }) => {
      services.platform.clock.advanceTime(2 * 60_000);
      cloud.fault = 'unreachable';
    });

    expect(await findHeading('Can’t sync right now')).toBeOnTheScreen();
    expect(screen.getByText(/^Cloud storage can’t be reached/)).toBeOnTheScreen();
    expect(screen.getByText('2 minutes ago')).toBeOnTheScreen();
  });

  it('clears an error after Sync now', async () => {
    const { cloud, user } = await openCloudSync(app => (app.cloud.fault = 'busy'));
    await findHeading('Can’t sync right now');
    cloud.fault = 'none';

    await user.press(await findButton('Sync now'));

    expect(await findHeading('Up to date')).toBeOnTheScreen();
  });

  it('shows the progress of an upload', async () => {
    await openCloudSync(async ({ services }) => {
      await saveMeme(services, { text: 'tuesday' });
      interceptNextCall(services, 'pushChanges', () => new Promise(() => {}));
    });

    expect(await screen.findByRole('progressbar', { name: 'Uploading 0/1…' })).toBeOnTheScreen();
    expect(await findButton('Sync now')).toBeDisabled();
  });

  it('turns sync on again', async () => {
    const { user } = await openCloudSync(({ services }) =>
      services.settingsService.updateSettings({ syncEnabled: false }),
    );

    await user.press(await findButton('Turn on sync'));

    expect(await findHeading('Up to date')).toBeOnTheScreen();
  });

  it('counts invalid and newer records separately', async () => {
    await openCloudSync(async ({ services }) => {
      await writeCloudRecord(services, 'a'.repeat(64), '{');
      await writeCloudRecord(services, 'b'.repeat(64), '{"formatVersion":2}');
    });

    expect(await screen.findByText('2 memes couldn’t sync')).toBeOnTheScreen();
    expect(screen.getByText('From a newer Quipbox')).toBeOnTheScreen();
    expect(screen.getByText('Damaged in the cloud')).toBeOnTheScreen();
  });

  it('uploads to another account after the user agrees', async () => {
    const { services, user } = await openCloudSync(({ cloud }) => (cloud.accountId = 'account-2'));
    await findHeading('Sync with this account?');

    await user.press(await findButton('Upload my library'));

    await findHeading('Up to date');
    expect(await listCloudRecords(services)).toHaveLength(1);
  });

  it('turns sync off when the user declines to upload again', async () => {
    const { services, user } = await openCloudSync(app =>
      app.services.platform.syncStore.deleteCloudData(),
    );
    await findHeading('Upload your library again?');

    await user.press(await findButton('Turn off sync'));

    await findHeading('Sync is off');
    expect(await listCloudRecords(services)).toEqual([]);
  });
});
