import type { ReactElement } from 'react';

import { controls } from '@/dev/browser/device';

import { Actions, Choice, DELAY_OPTIONS, Section } from './fields';
import type { PanelDevice } from './use-device';

export function CloudSection({ state, runAction, updateState }: PanelDevice): ReactElement {
  return (
    <Section title="Cloud storage">
      <Choice
        label="Account"
        value={state.cloud.accountId}
        options={[
          ['Account 1', 'account-1'],
          ['Account 2', 'account-2'],
          ['Signed out', null],
        ]}
        onChange={accountId => updateState({ cloud: { accountId } })}
      />
      <Choice
        label="Fault"
        value={state.cloud.fault}
        options={[
          ['None', 'none'],
          ['Unreachable', 'unreachable'],
          ['Busy', 'busy'],
          ['Full', 'full'],
        ]}
        onChange={fault => updateState({ cloud: { fault } })}
      />
      <Choice
        label="Delay"
        value={state.cloud.delayMilliseconds}
        options={DELAY_OPTIONS}
        onChange={delayMilliseconds => updateState({ cloud: { delayMilliseconds } })}
      />
      <Actions actions={{ 'Delete cloud data': () => runAction(controls.deleteCloudData) }} />
    </Section>
  );
}
