import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createDevPlatform } from './browser/create-dev-platform';
import { loadFonts } from './browser/fonts';
import { disableImagePlaybackControls } from './browser/image-playback';
import { Phone } from './browser/phone';
import { Workbench } from './panel/workbench';

const isFramed = new URLSearchParams(location.search).has('framed');
const wideWindowQuery = matchMedia('(min-width: 760px)');
const fontsPromise = loadFonts();

async function startDevice(): ReturnType<typeof createDevPlatform> {
  const [platform] = await Promise.all([createDevPlatform(), fontsPromise]);
  window.previewPage = platform;
  return platform;
}

if (wideWindowQuery.matches && !isFramed) {
  registerRootComponent(Workbench);
} else {
  disableImagePlaybackControls();
  const platformPromise = startDevice();
  // The language selects the Chinese or Japanese form of a Han glyph.
  document.documentElement.lang = navigator.language;
  document.body.classList.toggle('preview-framed', isFramed);
  registerRootComponent(() => <Phone platformPromise={platformPromise} isFramed={isFramed} />);
}

wideWindowQuery.addEventListener('change', () => location.reload());
