import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import type { ShareOutcome } from '@/src/types/platform';

import { getFileUri } from './device';

interface ShareSheetProps {
  paths: string[];
  onClose(outcome: ShareOutcome): void;
}

function ShareSheet({ paths, onClose }: ShareSheetProps): ReactElement {
  return (
    <dialog
      ref={dialog => dialog?.showModal()}
      className="preview-sheet"
      aria-label="System share sheet"
      onCancel={() => onClose('cancelled')}
    >
      <h2>{paths.length === 1 ? '1 file' : `${paths.length} files`}</h2>
      <p>Stand-in for the iOS share sheet</p>
      <ul>
        {paths.map(path => {
          const name = path.split('/').at(-1);
          return (
            <li key={path}>
              <a href={getFileUri(path)} download={name}>
                {!path.endsWith('.zip') && <img src={getFileUri(path)} alt="" />}
                <span>{name}</span>
              </a>
            </li>
          );
        })}
      </ul>
      <footer>
        <button onClick={() => onClose('cancelled')}>Cancel</button>
        <button onClick={() => onClose('completed')}>Send</button>
      </footer>
    </dialog>
  );
}

export function showShareSheet(paths: string[]): Promise<ShareOutcome> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise<ShareOutcome>(resolve => {
    root.render(<ShareSheet paths={paths} onClose={resolve} />);
  }).finally(() => {
    root.unmount();
    container.remove();
  });
}
