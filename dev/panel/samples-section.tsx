import type { ReactElement } from 'react';

import { controls } from '@/dev/browser/device';
import type { Language } from '@/src/types/language.type';

import { Actions, Section } from './fields';
import type { PanelDevice } from './use-device';

const SAMPLE_COUNT = 24;

export function SamplesSection({ runAction, restartApp }: PanelDevice): ReactElement {
  function loadSamples(language: Language): void {
    runAction(async () => {
      const samples = await controls.listSampleMemes(SAMPLE_COUNT, language);
      await controls
        .seedMemes(samples.map(sample => ({ ...sample, text: null })))
        .finally(restartApp);
    });
  }

  return (
    <Section title="Sample memes" status={`Loads ${SAMPLE_COUNT} memes, tagged in:`}>
      <Actions
        actions={{
          English: () => loadSamples('en'),
          Chinese: () => loadSamples('zh-Hant'),
          Japanese: () => loadSamples('ja'),
        }}
      />
    </Section>
  );
}
