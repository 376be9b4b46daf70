import type { ImageRequireSource } from 'react-native';
import type { MapPinKind, MapPinState } from '../../services/map.service';

/** Images, because view markers are either clipped or slow on Fabric. */
export const pinImages: Record<
  MapPinKind,
  Record<MapPinState, ImageRequireSource>
> = {
  collectible: {
    inRange: require('../../../assets/pins/collectible-in-range.png'),
    outOfRange: require('../../../assets/pins/collectible-out-of-range.png'),
    done: require('../../../assets/pins/collectible-done.png'),
  },
  quiz: {
    inRange: require('../../../assets/pins/quiz-in-range.png'),
    outOfRange: require('../../../assets/pins/quiz-out-of-range.png'),
    done: require('../../../assets/pins/quiz-done.png'),
  },
  showcase: {
    inRange: require('../../../assets/pins/showcase-in-range.png'),
    outOfRange: require('../../../assets/pins/showcase-out-of-range.png'),
    done: require('../../../assets/pins/showcase-done.png'),
  },
  moment: {
    inRange: require('../../../assets/pins/moment-in-range.png'),
    outOfRange: require('../../../assets/pins/moment-out-of-range.png'),
    done: require('../../../assets/pins/moment-done.png'),
  },
};

export const userImage: ImageRequireSource = require('../../../assets/pins/user.png');

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
export const TIP_ANCHOR = { x: 0.5, y: 0.92 };
