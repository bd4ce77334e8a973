/** @jest-environment node */
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';
import plist from 'simple-plist';
import {appGroup, displayName, name} from '../../app.json';
import {dependencies, version} from '../../package.json';
import {FONTS, PALETTES} from '../../src/utils/theme';
import {attributesOf, filesIn, read, readXml} from './support';
import {objects, PROJECT_FILE, targetOf} from './xcode_project';

const EXTENSION = 'ShareExtension';
const CATALOG = `ios/${name}/Images.xcassets`;
const PRIVACY_MANIFEST = `ios/${name}/PrivacyInfo.xcprivacy`;

const app = targetOf(name);
const extension = targetOf(EXTENSION);
const sourceOf = target => target.filesOf('Sources').map(read).join('\n');
const classNamed = reference => `class ${reference.split('.').pop()}:`;
const assetSet = set => JSON.parse(read(`${CATALOG}/${set}/Contents.json`));

test('the project and its scheme refer only to objects that exist', () => {
  const [scheme] = filesIn('ios', /\.xcscheme$/);
  const ids = [
    ...read(PROJECT_FILE).match(/\b[\dA-F]{24}\b/g),
    ...attributesOf(readXml(scheme), 'BuildableReference').map(
      reference => reference.BlueprintIdentifier,
    ),
  ];
  expect(ids.filter(id => !objects[id])).toEqual([]);
});

test.each([name, EXTENSION])('%s compiles the Swift in its folder', target => {
  expect(targetOf(target).filesOf('Sources')).toEqual(
    filesIn(`ios/${target}`, /\.swift$/).sort(),
  );
});

test('the app ships its assets, privacy manifest, fonts and models', () => {
  const fonts = Object.values(FONTS).map(font => `assets/fonts/${font}.otf`);
  const resources = [
    CATALOG,
    PRIVACY_MANIFEST,
    'assets/models',
    ...fonts,
  ].sort();
  expect(app.filesOf('Resources')).toEqual(resources);
  expect(resources.filter(path => !existsSync(path))).toEqual([]);
  expect(app.info.UIAppFonts).toEqual(fonts.map(path => basename(path)));
});

test('a scene starts the registered component', () => {
  const {UISceneConfigurations} = app.info.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(sourceOf(app)).toContain(classNamed(scene.UISceneDelegateClassName));
  expect(sourceOf(app)).toContain(`withModuleName: "${name}"`);
  expect(read('ios/Podfile')).toContain(`target '${name}'`);
});

test('the app builds the extension, and embeds it before any late script', () => {
  expect(app.dependencies).toEqual([EXTENSION]);
  expect(app.filesOf('CopyFiles')).toEqual([`ios/${EXTENSION}.appex`]);
  // Any later, and Xcode reports a dependency cycle.
  const kinds = app.phases.map(({isa}) => isa);
  expect(kinds.indexOf('PBXCopyFilesBuildPhase')).toBe(
    kinds.indexOf('PBXResourcesBuildPhase') + 1,
  );
});

test('the extension takes images and links, into the folder that the app empties', () => {
  const {NSExtensionAttributes, NSExtensionPrincipalClass} =
    extension.info.NSExtension;
  expect(NSExtensionAttributes.NSExtensionActivationRule).toMatchObject({
    NSExtensionActivationSupportsImageWithMaxCount: 100,
    NSExtensionActivationSupportsText: true,
    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
  });
  expect(sourceOf(extension)).toContain(classNamed(NSExtensionPrincipalClass));

  const [, folder] = sourceOf(extension).match(/"(\w+)", isDirectory/);
  expect(read('src/api/intake/ShareIn.ios.js')).toContain(`}/${folder}\``);
});

test.each(['Debug', 'Release'])('both targets agree in %s', configuration => {
  const [host, guest] = [name, EXTENSION].map(target =>
    targetOf(target, configuration),
  );
  for (const {info, entitlements} of [host, guest]) {
    expect(info.CFBundleDisplayName).toBe(displayName);
    expect(info.CFBundleShortVersionString).toBe(version);
    expect(entitlements).toEqual({
      'com.apple.security.application-groups': [appGroup],
    });
  }
  expect(guest.info.AppGroup).toBe(appGroup);
  expect(guest.info.CFBundleVersion).toBe(host.info.CFBundleVersion);
  expect(guest.info.CFBundleIdentifier).toBe(
    `${host.info.CFBundleIdentifier}.share`,
  );
});

test('no library needs a newer iOS than the app and its Podfile ask for', () => {
  const oldest = app.setting('IPHONEOS_DEPLOYMENT_TARGET');
  expect(read('ios/Podfile')).toContain(`oldest_ios = '${oldest}'`);
  const needs = Object.keys(dependencies).flatMap(library =>
    readdirSync(`node_modules/${library}`)
      .filter(file => file.endsWith('.podspec'))
      .map(file => read(`node_modules/${library}/${file}`))
      .flatMap(spec => spec.match(/:ios\s*(?:,|=>)\s*['"]([\d.]+)/)?.[1] ?? []),
  );
  expect(Math.max(...needs.map(parseFloat))).toBe(Number(oldest));
});

test('the icon is 1024 px and has no alpha channel', () => {
  const set = `${app.setting('ASSETCATALOG_COMPILER_APPICON_NAME')}.appiconset`;
  const png = readFileSync(
    `${CATALOG}/${set}/${assetSet(set).images[0].filename}`,
  );
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  const isRgb = png[25] === 2;
  expect({width, height, isRgb}).toEqual({
    width: 1024,
    height: 1024,
    isRgb: true,
  });
});

test("the launch screen has the theme's light and dark backgrounds", () => {
  const {colors} = assetSet(`${app.info.UILaunchScreen.UIColorName}.colorset`);
  const hex = ({
    color: {
      components: {red, green, blue},
    },
  }) => `#${red}${green}${blue}`.replaceAll('0x', '');
  expect(colors.map(hex)).toEqual([
    PALETTES.light.background,
    PALETTES.dark.background,
  ]);
});

describe('privacy', () => {
  test('only the photo library has a usage text, and nothing is opened up', () => {
    expect(Object.keys(app.info).filter(key => /Usage/.test(key))).toEqual([
      // Without it, Save Image in the share sheet ends the app.
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(app.info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(app.info.UIFileSharingEnabled).toBeUndefined();
  });

  test('the manifest collects nothing, and gives a reason for each API', () => {
    const manifest = plist.parse(read(PRIVACY_MANIFEST));
    expect(manifest.NSPrivacyTracking).toBe(false);
    expect(manifest.NSPrivacyCollectedDataTypes).toEqual([]);
    const reasons = Object.fromEntries(
      manifest.NSPrivacyAccessedAPITypes.map(api => [
        api.NSPrivacyAccessedAPIType.replace(
          'NSPrivacyAccessedAPICategory',
          '',
        ),
        api.NSPrivacyAccessedAPITypeReasons,
      ]),
    );
    // `pod install` may add the reasons that libraries declare.
    expect(reasons).toMatchObject({
      DiskSpace: expect.arrayContaining(['E174.1']),
      // The app's own files, and a backup that the user picks.
      FileTimestamp: expect.arrayContaining(['C617.1', '3B52.1']),
      SystemBootTime: expect.arrayContaining(['35F9.1']),
      UserDefaults: expect.arrayContaining(['CA92.1']),
    });
  });

  test('shared images are kept out of backups, and Swift opens no connection', () => {
    expect(sourceOf(extension)).toContain('isExcludedFromBackup = true');
    expect(sourceOf(app) + sourceOf(extension)).not.toMatch(
      /URLSession|\(contentsOf:|LPMetadataProvider/,
    );
  });
});
