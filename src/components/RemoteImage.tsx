import type { ComponentProps } from 'react';
import { GradientTile } from './artwork/GradientTile';
import type { IconName } from './Icon';
import { PictureFrame } from './PictureFrame';

interface RemoteImageProps extends Omit<
  ComponentProps<typeof PictureFrame>,
  'fallback'
> {
  /** Chooses the fallback's gradient; pass a stable ID. */
  seed?: string;
  icon?: IconName;
}

/** An image from the server, with an icon on a gradient while it is absent, loading or unreachable. */
export function RemoteImage({
  seed = '',
  icon = 'gift',
  ...frameProps
}: RemoteImageProps) {
  return (
    <PictureFrame
      {...frameProps}
      fallback={<GradientTile seed={seed} icon={icon} />}
    />
  );
}
