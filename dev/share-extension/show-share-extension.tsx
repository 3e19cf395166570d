import './share-extension.css';

import { OverlayProvider } from '@gluestack-ui/core/overlay/aria';
import { createRoot } from 'react-dom/client';

import { resolveLanguage } from '@/src/locales/resolve-language';
import { RootProvider } from '@/src/providers/root.provider';
import type { PickedFile, Platform } from '@/src/types/platform';

import { ExtensionSheet } from './extension-sheet';
import { createInboxWriter } from './inbox-writer';
import { stageImages } from './stage-images';
import { loadStrings } from './strings';

/** Covers the app with the share extension's sheet, and resolves when the sheet has closed. */
export async function showShareExtension(platform: Platform, files: PickedFile[]): Promise<void> {
  const inbox = createInboxWriter(platform);
  const summary = await inbox.readSummary();
  const language = resolveLanguage(
    summary?.language ?? 'system',
    platform.system.getLanguageTags(),
  );
  const getText = await loadStrings(language);

  const appElement = document.getElementById('root');
  const container = document.body.appendChild(document.createElement('div'));
  container.className = 'preview-other-app';
  container.lang = language;
  appElement?.toggleAttribute('inert', true);
  const root = createRoot(container);

  await new Promise<void>(resolve => {
    root.render(
      <RootProvider system={platform.system}>
        <OverlayProvider>
          <ExtensionSheet
            staging={stageImages(platform, files, getText)}
            inbox={inbox}
            suggestedTags={summary?.tags ?? []}
            getText={getText}
            discardFiles={() =>
              Promise.all(files.map(file => platform.fileStore.deletePath(file.path)))
            }
            onClosed={resolve}
          />
        </OverlayProvider>
      </RootProvider>,
    );
  });

  root.unmount();
  container.remove();
  appElement?.toggleAttribute('inert', false);
}
