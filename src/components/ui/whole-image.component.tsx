import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

interface WholeImageProps extends ImageProps {
  uri: string;
}

/** An uncropped image that fills its parent. The control or view around it has the label. */
export function WholeImage({ uri, ...props }: WholeImageProps): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      source={{ uri }}
      contentFit="contain"
      cachePolicy="memory"
      // Apple's codec plays animated WebP at the wrong speed.
      useAppleWebpCodec={false}
      style={{ flex: 1 }}
      {...props}
    />
  );
}
