// Writes the launcher, launch screen and notification icons of both phone projects.
import {writeFileSync} from 'node:fs';

import {launchBrowser} from '../screenshots/previewBrowser';
import {
  COLOR_SHAPES,
  drawSvg,
  drawTileDrawable,
  drawVectorDrawable,
  MONOCHROME_SHAPES,
} from './iconArtwork';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Picket/Images.xcassets';

const LEGACY_ICON_SIZES_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const ADAPTIVE_LAYER = {sizeDp: 108, canvasSize: 108};

const VECTOR_FILES = {
  [`${ANDROID_RESOURCES}/drawable/ic_launcher_background.xml`]:
    drawTileDrawable(),
  [`${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`]:
    drawVectorDrawable({...ADAPTIVE_LAYER, shapes: COLOR_SHAPES}),
  [`${ANDROID_RESOURCES}/drawable/ic_launcher_monochrome.xml`]:
    drawVectorDrawable({...ADAPTIVE_LAYER, shapes: MONOCHROME_SHAPES}),
  [`${ANDROID_RESOURCES}/drawable/ic_notification.xml`]: drawVectorDrawable({
    sizeDp: 24,
    canvasSize: 50,
    shapes: MONOCHROME_SHAPES,
  }),
  [`${IOS_ASSETS}/LaunchMark.imageset/LaunchMark.svg`]: drawSvg({
    size: 128,
    canvasSize: 48,
  }),
};

const BITMAP_FILES = [
  ...Object.entries(LEGACY_ICON_SIZES_PX).flatMap(([density, size]) => [
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      svg: drawSvg({size, canvasSize: 80, tile: {margin: 6, cornerRadius: 12}}),
      hasAlpha: true,
    },
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_round.png`,
      svg: drawSvg({size, canvasSize: 78, tile: {margin: 3, cornerRadius: 36}}),
      hasAlpha: true,
    },
  ]),
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    svg: drawSvg({
      size: 1024,
      canvasSize: 66,
      tile: {margin: 0, cornerRadius: 0},
    }),
    // The App Store rejects an icon that has an alpha channel.
    hasAlpha: false,
  },
];

const generateIcons = async () => {
  for (const [path, content] of Object.entries(VECTOR_FILES)) {
    writeFileSync(path, content);
  }
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    for (const {path, svg, hasAlpha} of BITMAP_FILES) {
      await page.setContent(svg);
      await page.locator('svg').screenshot({path, omitBackground: hasAlpha});
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote the icons to ${ANDROID_RESOURCES} and ${IOS_ASSETS}`);
};

generateIcons();
