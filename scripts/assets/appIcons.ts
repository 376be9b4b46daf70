import {
  CHARCOAL,
  createSvg,
  ORANGE,
  rasterizeSvg,
  WHITE,
  writePng,
} from './artwork';
import { drawLogo } from './logo';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

const LOGO_GRADIENT = `<linearGradient id="logo" x2="0" y2="1"><stop stop-color="#FFB340"/><stop offset="0.6" stop-color="${ORANGE}"/><stop offset="1" stop-color="#F57C00"/></linearGradient>`;

function drawGradientLogo(canvasSize: number, logoSize: number): string {
  return LOGO_GRADIENT + drawLogo(canvasSize, logoSize, 'url(#logo)');
}

export async function writeAppIcons(): Promise<void> {
  // The adaptive layer stays inside the 66 dp safe zone; its alpha channel is also the monochrome icon.
  const adaptiveLayer = createSvg(108, 108, drawGradientLogo(108, 50));
  const legacyIcon = createSvg(
    48,
    48,
    `<circle cx="24" cy="24" r="22" fill="${CHARCOAL}"/>${drawGradientLogo(48, 30)}`,
  );
  const notificationIcon = createSvg(24, 24, drawLogo(24, 22, WHITE));

  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
    await writePng(
      `${mipmapDirectory}/ic_launcher_foreground.png`,
      rasterizeSvg(adaptiveLayer, scale),
    );
    await writePng(
      `${mipmapDirectory}/ic_launcher.png`,
      rasterizeSvg(legacyIcon, scale),
    );
    await writePng(
      `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/ic_notification.png`,
      rasterizeSvg(notificationIcon, scale),
    );
  }

  // The App Store rejects an icon that has an alpha channel.
  await writePng(
    'ios/Perambo/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    rasterizeSvg(createSvg(1024, 1024, drawGradientLogo(1024, 680)), 1).flatten(
      { background: CHARCOAL },
    ),
  );
}
