/** @jest-environment node */
import {existsSync, readdirSync} from 'node:fs';
import manifest, {dependencies} from '../../package.json';
import {filesIn, reactNative, read, run, scratchFolder} from './support';

const scratch = scratchFolder();
const folderOf = library => `node_modules/${library}`;
const packageOf = library =>
  JSON.parse(read(`${folderOf(library)}/package.json`));

const NATIVE = Object.keys(dependencies).filter(
  library =>
    library !== 'react-native' &&
    readdirSync(folderOf(library)).some(file => file.endsWith('.podspec')),
);

test('autolinking finds every native library', () => {
  const linked = JSON.parse(reactNative('config')).dependencies;
  const linkedOn = platform =>
    Object.keys(linked)
      .filter(library => linked[library].platforms[platform])
      .sort();
  expect(linkedOn('android')).toEqual(NATIVE);
  expect(linkedOn('ios')).toEqual(
    NATIVE.filter(library => library !== 'react-native-share-menu'),
  );
});

test('codegen writes the interface of every library that declares one', () => {
  run(
    process.execPath,
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['-p', '.', '-t', 'all', '-o', scratch],
  );
  const written = readdirSync(scratch, {recursive: true}).join('\n');
  const specs = NATIVE.flatMap(
    library => packageOf(library).codegenConfig?.name ?? [],
  );
  expect(specs).toContain('rnskia');
  expect(specs.filter(spec => !written.includes(spec))).toEqual([]);
});

test.each(readdirSync('patches'))('%s is applied to that version', patch => {
  const parts = patch.replace('.patch', '').split('+');
  expect(packageOf(parts.slice(0, -1).join('/')).version).toBe(parts.at(-1));

  for (const diff of read(`patches/${patch}`)
    .split(/^diff .*\n/m)
    .slice(1)) {
    const [header, ...hunks] = diff.split(/^@@.*\n/m);
    const installed = read(header.match(/^\+\+\+ b\/(.*)/m)[1]);
    const patched = hunks.map(hunk =>
      hunk.replace(/^[-\\].*\n/gm, '').replace(/^[ +]/gm, ''),
    );
    expect(patched.filter(text => !installed.includes(text))).toEqual([]);
  }
});

test.each([
  'onnxruntime-react-native',
  'react-native-share',
  'react-native-zip-archive',
  '@react-native-documents/picker',
])('%s imports only classes that this React Native has', library => {
  const sources = 'node_modules/react-native/ReactAndroid/src/main/java';
  const imported = filesIn(
    `${folderOf(library)}/android/src/main`,
    /\.(java|kt)$/,
  ).flatMap(
    path =>
      read(path).match(/(?<=^import )com\.facebook\.react\.[\w.]+/gm) ?? [],
  );
  const exists = name =>
    ['java', 'kt'].some(ending =>
      existsSync(`${sources}/${name.replaceAll('.', '/')}.${ending}`),
    );
  expect(imported).toContain(
    'com.facebook.react.bridge.ReactApplicationContext',
  );
  expect(imported.filter(name => !exists(name))).toEqual([]);
});

test('every library that builds C++ on Android allows 16 KB pages', () => {
  const builds = NATIVE.flatMap(library =>
    filesIn(`${folderOf(library)}/android`, /android\/build\.gradle(\.kts)?$/),
  ).filter(path => read(path).includes('externalNativeBuild'));
  expect(builds.length).toBeGreaterThan(0);
  expect(
    builds.filter(path => !read(path).includes('FLEXIBLE_PAGE_SIZES=ON')),
  ).toEqual([]);
});

test("Skia's prebuilt binaries came with the install", () => {
  const [, list] = read('android/gradle.properties').match(
    /^reactNativeArchitectures=(.*)/m,
  );
  const binaries = [
    ...list.split(',').map(abi => `android/libs/${abi}/libskia.a`),
    'apple-ios/libs/libskia.xcframework',
    // Skia's podspec insists on this one too.
    'apple-macos/libs/libskia.xcframework',
  ].map(path => folderOf(`react-native-skia-${path}`));
  expect(binaries.filter(path => !existsSync(path))).toEqual([]);
});

describe('ONNX Runtime', () => {
  const library = folderOf('onnxruntime-react-native');
  const gradle = read(`${library}/android/build.gradle`);

  // From 1.29 the native runtime sends telemetry.
  test('is 1.24.3 on both systems and in a browser', () => {
    const podspec = read(`${library}/onnxruntime-react-native.podspec`);
    expect([
      gradle.match(/:onnxruntime-android:(.*)@/)[1],
      podspec.match(/"onnxruntime-c"(?:, "(.*)")?/)[1],
      packageOf('onnxruntime-react-native').version,
      packageOf('onnxruntime-web').version,
    ]).toEqual(Array(4).fill('1.24.3'));
    // Each of these settings brings in the newest release of something else.
    expect(Object.keys(manifest).join()).not.toMatch(/onnxruntime/);
  });

  test('builds with Gradle 9, and brings no test library into the app', () => {
    expect(gradle).not.toMatch(/VersionNumber|mockito|junit:/);
  });
});
