import { Image, type ImageSourcePropType } from 'react-native';
import type { BundledModelName } from '../../../services/ar.service';
import type { DropContent } from '../dropSession';
import { selectDefaultModelName } from './useModelDownload';

const MODEL_IMAGES: Record<BundledModelName, ImageSourcePropType> = {
  coin: require('../../../../assets/models/coin.png'),
  gem: require('../../../../assets/models/gem.png'),
  trophy: require('../../../../assets/models/trophy.png'),
};

/** A still of the drop's default model. */
export function ModelPicture({
  drop,
  size,
}: {
  drop: DropContent;
  size: number;
}) {
  return (
    <Image
      aria-hidden
      source={MODEL_IMAGES[selectDefaultModelName(drop)]}
      resizeMode="contain"
      style={{ width: size, height: size }}
    />
  );
}
