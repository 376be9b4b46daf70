import type { ColorName } from '../libs/theme';
import type { IconName } from './Icon';

export type Tone = 'neutral' | 'accent' | 'success' | 'danger';

/** The colors and default icon that badges, banners and toasts share for each tone. */
export const toneStyles: Record<
  Tone,
  { fill: ColorName; content: ColorName; icon: IconName }
> = {
  neutral: { fill: 'surface', content: 'text', icon: 'information-circle' },
  accent: {
    fill: 'accentSoft',
    content: 'accentText',
    icon: 'information-circle',
  },
  success: {
    fill: 'successSoft',
    content: 'success',
    icon: 'checkmark-circle',
  },
  danger: { fill: 'dangerSoft', content: 'danger', icon: 'alert-circle' },
};
