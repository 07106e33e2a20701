// Renders the iOS asset catalog's images from assets/icon.svg. Android draws the icon as a vector.
import sharp from 'sharp';

const ICON_PATH = 'assets/icon.svg';
const CATALOG_PATH = 'ios/Snapsprig/Images.xcassets';
const LAUNCH_LOGO_POINTS = 112;

async function renderAppIcon() {
  // App Store Connect rejects an icon that has an alpha channel.
  await sharp(ICON_PATH)
    .removeAlpha()
    .toFile(`${CATALOG_PATH}/AppIcon.appiconset/AppIcon.png`);
}

async function renderLaunchLogo(scale: number) {
  const size = LAUNCH_LOGO_POINTS * scale;
  const mask = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="25%"/></svg>`;
  await sharp(ICON_PATH)
    .resize(size)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toFile(`${CATALOG_PATH}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`);
}

void Promise.all([renderAppIcon(), renderLaunchLogo(2), renderLaunchLogo(3)]);
