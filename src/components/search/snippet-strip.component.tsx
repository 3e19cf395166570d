import type { ReactElement } from 'react';

import { ShareStrip } from '@/src/components/meme-grid/share-strip.component';
import { buildCaptionSnippet } from '@/src/libs/search/snippet';
import type { Meme } from '@/src/types/meme.type';
import type { Snippet } from '@/src/types/search.type';

interface SnippetStripProps {
  meme: Meme & { snippet?: Snippet };
  onShare?: () => void;
}

/** Shows why a result matched, or a caption for any other meme, beside a Share button. */
export function SnippetStrip({ meme, onShare }: SnippetStripProps): ReactElement {
  const { type, text, ranges } = meme.snippet ?? buildCaptionSnippet(meme);
  const prefix = type === 'tag' ? '#' : '';

  return (
    <ShareStrip
      meme={meme}
      caption={prefix + text}
      ranges={ranges.map(({ start, end }) => ({
        start: start + prefix.length,
        end: end + prefix.length,
      }))}
      onShare={onShare}
    />
  );
}
