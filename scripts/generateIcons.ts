// Regenerates the app icons and launch images. Run from the project root:
// npx tsx scripts/generateIcons.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { ICON_SVGS } from './icons/iconSvgs';
import { renderOpaquePng, renderPng } from './icons/renderPng';

const IOS_ASSET_DIRECTORY = 'ios/Snipling/Images.xcassets';
const IOS_ICON_SIZE = 1024;
const IOS_LAUNCH_LOGO_POINTS = 160;
const LAUNCH_BACKGROUND = { light: '#D9EBE1', dark: '#06231D' };

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, svg: ICON_SVGS.androidLegacy },
  { type: 'mipmap', name: 'ic_launcher_round', sizeDp: 48, svg: ICON_SVGS.androidRound },
  { type: 'mipmap', name: 'ic_launcher_background', sizeDp: 108, svg: ICON_SVGS.androidBackground },
  { type: 'mipmap', name: 'ic_launcher_foreground', sizeDp: 108, svg: ICON_SVGS.androidForeground },
  { type: 'mipmap', name: 'ic_launcher_monochrome', sizeDp: 108, svg: ICON_SVGS.androidMonochrome },
  { type: 'drawable', name: 'ic_notification', sizeDp: 24, svg: ICON_SVGS.androidNotification },
  { type: 'drawable', name: 'launch_logo', sizeDp: 288, svg: ICON_SVGS.androidLaunchLogo },
];
const ADAPTIVE_ICON_XML = `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@mipmap/ic_launcher_background" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <monochrome android:drawable="@mipmap/ic_launcher_monochrome" />
</adaptive-icon>
`;

function writeOutputFile(path: string, content: string | Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

function writeAssetContents(assetName: string, contents: object): void {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  writeOutputFile(`${IOS_ASSET_DIRECTORY}/${assetName}/Contents.json`, `${json}\n`);
}

function createAppearances(value: 'dark' | 'tinted') {
  return [{ appearance: 'luminosity', value }];
}

function writeIosAppIcon(): void {
  const variants = [
    { filename: 'AppIcon.png', png: renderOpaquePng(ICON_SVGS.iosDefault, IOS_ICON_SIZE) },
    {
      filename: 'AppIcon-dark.png',
      png: renderPng(ICON_SVGS.iosDark, IOS_ICON_SIZE),
      appearances: createAppearances('dark'),
    },
    {
      filename: 'AppIcon-tinted.png',
      png: renderOpaquePng(ICON_SVGS.iosTinted, IOS_ICON_SIZE),
      appearances: createAppearances('tinted'),
    },
  ];
  for (const { filename, png } of variants) {
    writeOutputFile(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/${filename}`, png);
  }
  writeAssetContents('AppIcon.appiconset', {
    images: variants.map(({ appearances, filename }) => ({
      appearances,
      filename,
      idiom: 'universal',
      platform: 'ios',
      size: `${IOS_ICON_SIZE}x${IOS_ICON_SIZE}`,
    })),
  });
}

function writeIosLaunchLogo(): void {
  const variants = [1, 2, 3].map(scale => ({ scale, filename: `LaunchLogo@${scale}x.png` }));
  for (const { scale, filename } of variants) {
    writeOutputFile(
      `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/${filename}`,
      renderPng(ICON_SVGS.iosLaunchLogo, IOS_LAUNCH_LOGO_POINTS * scale),
    );
  }
  writeAssetContents('LaunchLogo.imageset', {
    images: variants.map(({ scale, filename }) => ({
      filename,
      idiom: 'universal',
      scale: `${scale}x`,
    })),
  });
}

function createAssetColor(hexColor: string) {
  const getComponent = (offset: number) => `0x${hexColor.slice(offset, offset + 2)}`;
  return {
    'color-space': 'srgb',
    components: {
      alpha: '1.000',
      red: getComponent(1),
      green: getComponent(3),
      blue: getComponent(5),
    },
  };
}

function writeIosLaunchBackground(): void {
  writeAssetContents('LaunchBackground.colorset', {
    colors: [
      { color: createAssetColor(LAUNCH_BACKGROUND.light), idiom: 'universal' },
      {
        appearances: createAppearances('dark'),
        color: createAssetColor(LAUNCH_BACKGROUND.dark),
        idiom: 'universal',
      },
    ],
  });
}

function writeAndroidResources(): void {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    for (const { type, name, sizeDp, svg } of ANDROID_IMAGES) {
      writeOutputFile(
        `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
        renderPng(svg, sizeDp * scale),
      );
    }
  }
  for (const name of ['ic_launcher', 'ic_launcher_round']) {
    writeOutputFile(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-anydpi-v26/${name}.xml`,
      ADAPTIVE_ICON_XML,
    );
  }
}

writeIosAppIcon();
writeIosLaunchLogo();
writeIosLaunchBackground();
writeAndroidResources();
