import { Image } from 'expo-image';

/** expo-image controls playback only on a phone. In a browser, an animated image always plays. */
export function disableImagePlaybackControls(): void {
  Image.prototype.startAnimating = () => Promise.resolve();
  Image.prototype.stopAnimating = () => Promise.resolve();
}
