// Renders mark.svg to the app icons and launch images of both native projects.
import { createRequire } from 'node:module';
import path from 'node:path';

const PROJECT_ROOT = path.join(import.meta.dirname, '..');
const sharp = createRequire(path.join(PROJECT_ROOT, 'server/package.json'))('sharp');

const MARK_PATH = path.join(import.meta.dirname, 'mark.svg');
const IOS_ASSETS = 'ios/Likeness/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Sizes are in pixels. An image without a `background` is transparent. */
const IMAGES = [
  // Xcode derives every smaller icon from these. The App Store rejects an alpha channel.
  ...Object.entries({ default: '#131313', dark: undefined, tinted: '#000000' }).map(
    ([appearance, background]) => ({
      outputPath: `${IOS_ASSETS}/AppIcon.appiconset/${appearance}.png`,
      canvasSize: 1024,
      markSize: 704,
      background,
    }),
  ),
  ...[2, 3].map(scale => ({
    outputPath: `${IOS_ASSETS}/LaunchMark.imageset/mark@${scale}x.png`,
    canvasSize: 96 * scale,
    markSize: 96 * scale,
  })),
  // An adaptive icon's layer is 108 dp, of which launchers show the central 72 dp.
  ...Object.entries(ANDROID_DENSITIES).map(([density, scale]) => ({
    outputPath: `android/app/src/main/res/mipmap-${density}/ic_launcher_foreground.png`,
    canvasSize: 108 * scale,
    markSize: 48 * scale,
  })),
];

async function renderImage({ outputPath, canvasSize, markSize, background }) {
  const mark = await sharp(MARK_PATH).resize(markSize).png().toBuffer();
  const canvas = { width: canvasSize, height: canvasSize, channels: 4, background: 'transparent' };
  const layer = await sharp({ create: canvas })
    .composite([{ input: mark }])
    .png()
    .toBuffer();
  await sharp(layer)
    .flatten(background ? { background } : false)
    .png({ compressionLevel: 9 })
    .toFile(path.join(PROJECT_ROOT, outputPath));
}

await Promise.all(IMAGES.map(renderImage));
