import type { ReactElement } from 'react';

import { controls, deviceUrl } from '@/dev/browser/device';

import { Actions, Choice, Section, Toggle } from './fields';
import type { PanelDevice } from './use-device';

const MAX_THUMBNAIL_COUNT = 24;

export function PhotosSection(device: PanelDevice): ReactElement {
  const { state, outputs, runAction, updateState } = device;
  const { albumTitle, albumAssets, libraryAssets } = outputs;
  const status = albumTitle
    ? `Album "${albumTitle}": ${albumAssets.length} of ${libraryAssets.length} photos`
    : 'No album';
  return (
    <Section title="Photos" status={status}>
      <ul className="workbench-album">
        {albumAssets.slice(-MAX_THUMBNAIL_COUNT).map(({ id, isFavorite }) => (
          <li key={id}>
            <button
              title={`Delete ${id} in Photos`}
              onClick={() => runAction(() => controls.deleteAsset(id))}
            >
              <img src={`${deviceUrl}/assets/${id}`} alt={`Delete ${id} in Photos`} />
              {isFavorite && <span>♥</span>}
            </button>
          </li>
        ))}
      </ul>
      <Choice
        label="Access"
        value={state.photos.access}
        options={[
          ['Not asked yet', 'undetermined'],
          ['Full', 'full'],
          ['Limited', 'limited'],
          ['Denied', 'denied'],
        ]}
        onChange={access => updateState({ photos: { access } })}
      />
      <Toggle
        label="Changes are refused"
        value={state.photos.refusesChanges}
        onChange={refusesChanges => updateState({ photos: { refusesChanges } })}
      />
      <Actions actions={{ 'Delete album': () => runAction(controls.deleteAlbum) }} />
    </Section>
  );
}
