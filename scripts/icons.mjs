// Draws the app's icon for both systems. Run it after changing the strokes.
import {writeFileSync} from 'node:fs';
import loadCanvasKit from 'canvaskit-wasm';

const GROUND = '#FF8800';
// Android's adaptive grid: 108 wide, of which the middle 72 show.
const GRID = 108;
const VISIBLE = 72;
const IOS_PIXELS = 1024;

// A screenshot's corners, and a mark across it.
const STROKES = [
  {
    color: '#1A1000',
    width: 4,
    path: 'M34,44V39Q34,34 39,34H44M64,34H69Q74,34 74,39V44M74,64V69Q74,74 69,74H64M44,74H39Q34,74 34,69V64',
  },
  {
    color: '#FFFFFF',
    width: 5,
    path: 'M42,58C46,51 51,45 53,46C56,48 48,61 52,62C55,63 59,53 62,53C64,53 63,58 67,57',
  },
];

const androidVector = () => `<!-- Written by scripts/icons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${GRID}dp" android:height="${GRID}dp"
    android:viewportWidth="${GRID}" android:viewportHeight="${GRID}">
${STROKES.map(
  ({color, width, path}) => `    <path
        android:pathData="${path}"
        android:strokeColor="${color}" android:strokeWidth="${width}"
        android:strokeLineCap="round" android:strokeLineJoin="round" />`,
).join('\n')}
</vector>
`;

function iosPng(kit) {
  const surface = kit.MakeSurface(IOS_PIXELS, IOS_PIXELS);
  const canvas = surface.getCanvas();
  canvas.clear(kit.parseColorString(GROUND));
  canvas.scale(IOS_PIXELS / VISIBLE, IOS_PIXELS / VISIBLE);
  canvas.translate((VISIBLE - GRID) / 2, (VISIBLE - GRID) / 2);

  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(kit.PaintStyle.Stroke);
  paint.setStrokeCap(kit.StrokeCap.Round);
  paint.setStrokeJoin(kit.StrokeJoin.Round);
  for (const {color, width, path} of STROKES) {
    paint.setColor(kit.parseColorString(color));
    paint.setStrokeWidth(width);
    canvas.drawPath(kit.Path.MakeFromSVGString(path), paint);
  }

  // The App Store refuses an icon that has an alpha channel.
  const info = {...surface.imageInfo(), colorSpace: kit.ColorSpace.SRGB};
  const opaque = {...info, alphaType: kit.AlphaType.Opaque};
  const pixels = canvas.readPixels(0, 0, info);
  return kit.MakeImage(opaque, pixels, IOS_PIXELS * 4).encodeToBytes();
}

writeFileSync(
  'android/app/src/main/res/drawable/icon_mark.xml',
  androidVector(),
);
writeFileSync(
  'ios/WebScreenshotNotes/Images.xcassets/AppIcon.appiconset/icon.png',
  iosPng(await loadCanvasKit()),
);
