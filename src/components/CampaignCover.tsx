import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Skyline } from './artwork/Skyline';
import { PictureFrame } from './PictureFrame';

interface CampaignCoverProps {
  slug: string;
  imageUrl?: string | null;
  /** Must give the cover a height. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A campaign's cover image, or a skyline on a gradient chosen by its slug. */
export function CampaignCover({
  slug,
  imageUrl,
  ...frameProps
}: CampaignCoverProps) {
  return (
    <PictureFrame
      {...frameProps}
      uri={imageUrl}
      fallback={<Skyline seed={slug} />}
    />
  );
}
