import type { ReactElement } from 'react';

import { controls } from '@/dev/browser/device';
import { DEFAULT_FREE_BYTE_COUNT } from '@/dev/stand-ins/volume';
import { DAY_MILLISECONDS } from '@/src/libs/time';

import { Actions, Choice, DELAY_OPTIONS, Section, Toggle } from './fields';
import type { PanelDevice } from './use-device';

export function DeviceSection(device: PanelDevice): ReactElement {
  const { state, updateState, triggerForeground, restartApp } = device;
  return (
    <Section title="Device">
      <Actions actions={{ 'Restart app': restartApp, 'Leave and return': triggerForeground }} />
      <Toggle
        label="Offline"
        value={!state.system.isOnline}
        onChange={isOffline =>
          updateState({
            system: { isOnline: !isOffline },
            billing: { isOffline },
            cloud: { fault: isOffline ? 'unreachable' : 'none' },
          })
        }
      />
      <Toggle
        label="Disk full"
        value={state.volume.freeByteCount === 0}
        onChange={isFull =>
          updateState({ volume: { freeByteCount: isFull ? 0 : DEFAULT_FREE_BYTE_COUNT } })
        }
      />
      <Toggle
        label="Sharing fails"
        value={state.shareSheet.outcome === 'failed'}
        onChange={fails => updateState({ shareSheet: { outcome: fails ? 'failed' : 'completed' } })}
      />
    </Section>
  );
}

export function ClockSection({ state, runAction, updateState }: PanelDevice): ReactElement {
  const dayCount = Math.round(state.preview.clockOffsetMilliseconds / DAY_MILLISECONDS);
  const advanceDays = (count: number): void =>
    runAction(() => controls.advanceClock(count * DAY_MILLISECONDS));
  return (
    <Section title="Clock" status={dayCount === 0 ? 'Real time' : `Real time + ${dayCount} d`}>
      <Actions
        actions={{
          '+1 day': () => advanceDays(1),
          '+8 days': () => advanceDays(8),
          '+31 days': () => advanceDays(31),
          Reset: () => updateState({ preview: { clockOffsetMilliseconds: 0 } }),
        }}
      />
    </Section>
  );
}

export function RecognitionSection({ state, updateState }: PanelDevice): ReactElement {
  return (
    <Section title="Text recognition">
      <Choice
        label="Engine"
        value={state.preview.ocrEngine}
        options={[
          ['Local OCR', 'real'],
          ['Fixed text', 'fixed'],
        ]}
        onChange={ocrEngine =>
          updateState({ preview: { ocrEngine }, ocr: { defaultText: 'monday again' } })
        }
      />
      <Toggle
        label="Recognition fails"
        value={state.ocr.isFailing}
        onChange={isFailing => updateState({ ocr: { isFailing } })}
      />
    </Section>
  );
}

export function CatalogSection({ state, updateState }: PanelDevice): ReactElement {
  return (
    <Section title="Catalog">
      <Choice
        label="Fault"
        value={state.preview.catalogFault}
        options={[
          ['None', 'none'],
          ['Unreachable', 'unreachable'],
          ['Status 500', 'serverError'],
        ]}
        onChange={catalogFault => updateState({ preview: { catalogFault } })}
      />
      <Choice
        label="Delay"
        value={state.preview.catalogDelayMilliseconds}
        options={DELAY_OPTIONS}
        onChange={catalogDelayMilliseconds =>
          updateState({ preview: { catalogDelayMilliseconds } })
        }
      />
    </Section>
  );
}
