import { render, screen, userEvent } from '@testing-library/react-native';

import { MainScreens } from '@/src/components/app/main-screens.component';
import { RootProvider } from '@/src/providers/root.provider';

import { createTestServices, type TestServices } from './test-services';

interface RenderedApp {
  services: TestServices;
  user: ReturnType<typeof userEvent.setup>;
}

/**
 * Renders every screen over real services and starts their background jobs. To seed the library,
 * pass services from `createTestServices`. Later calls to them update the screens too.
 */
export async function renderApp(seededServices?: TestServices): Promise<RenderedApp> {
  const services = seededServices ?? (await createTestServices());
  render(
    <RootProvider system={services.platform.system}>
      <MainScreens services={services} />
    </RootProvider>,
  );
  services.startBackgroundJobs();
  await screen.findAllByTestId(/^tab-/);
  return { services, user: userEvent.setup() };
}
