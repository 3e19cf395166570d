import type { ReactElement } from 'react';

import { Actions, Section } from '@/dev/panel/fields';
import type { PanelDevice } from '@/dev/panel/use-device';

export function ShareExtensionSection({
  runAction,
  shareFromAnotherApp,
}: PanelDevice): ReactElement {
  return (
    <Section title="Share extension" status="The app imports the images when the sheet closes.">
      <Actions actions={{ 'Share from another app': () => runAction(shareFromAnotherApp) }} />
    </Section>
  );
}
