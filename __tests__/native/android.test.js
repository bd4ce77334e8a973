/** @jest-environment node */
import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {displayName, name} from '../../app.json';
import {dependencies, version} from '../../package.json';
import {FONTS, PALETTES} from '../../src/utils/theme';
import {attributesOf, filesIn, read, readXml} from './support';

const SOURCES = 'android/app/src';
const RESOURCES = `${SOURCES}/main/res`;

const gradle = read('android/app/build.gradle');
const manifestOf = variant =>
  readXml(`${SOURCES}/${variant}/AndroidManifest.xml`);
const manifest = manifestOf('main');
const [application] = attributesOf(manifest, 'application');
const [activity] = attributesOf(manifest, 'activity');
const namesOf = (node, tag) =>
  attributesOf(node, tag).map(each => each['android:name']);

function sourceOf(component) {
  const [, namespace] = gradle.match(/namespace "(.+)"/);
  const path = (namespace + component['android:name']).replaceAll('.', '/');
  return read(`${SOURCES}/main/java/${path}.kt`);
}

test('every XML file parses, and names only resources that exist', () => {
  const defined = filesIn(RESOURCES, /\.xml$/).flatMap(path => {
    const [, type, file] = path.match(/res\/([a-z]+)[^/]*\/(\w+)/);
    return type === 'values'
      ? Array.from(
          readXml(path).documentElement.children,
          value => `@${value.tagName}/${value.getAttribute('name')}`,
        )
      : [`@${type}/${file}`];
  });
  const used = filesIn(SOURCES, /\.xml$/).flatMap(
    path => String(readXml(path)).match(/@[a-z]+\/(?!abc_)\w+/g) ?? [],
  );
  expect(used).toContain('@mipmap/ic_launcher');
  expect(used.filter(reference => !defined.includes(reference))).toEqual([]);
});

test('the manifest, the classes and the app agree', () => {
  expect(sourceOf(application)).toContain('loadReactNative(this)');
  expect(sourceOf(activity)).toContain(`String = "${name}"`);
  expect(sourceOf(activity)).toContain('= RNScreensFragmentFactory()');
  expect(read(`${RESOURCES}/values/strings.xml`)).toContain(`>${displayName}<`);
  expect(gradle).toContain(`versionName "${version}"`);
  expect(read('android/gradle.properties').split('\n')).toEqual(
    expect.arrayContaining(['newArchEnabled=true', 'edgeToEdgeEnabled=true']),
  );
});

test('the fonts and the models are among the assets', () => {
  const assets = resolve('android/app', gradle.match(/srcDir "(.+)"/)[1]);
  const missing = [
    ...Object.values(FONTS).map(font => `fonts/${font}.otf`),
    'models/detector.onnx',
    'models/recogniser.onnx',
  ].filter(path => !existsSync(`${assets}/${path}`));
  expect(missing).toEqual([]);
});

test.each([
  ['values', PALETTES.light],
  ['values-night', PALETTES.dark],
])("the launch screen in %s has the theme's background", (folder, palette) => {
  expect(read(`${RESOURCES}/${folder}/colors.xml`)).toContain(
    `"background">${palette.background}<`,
  );
});

test.each([
  ['image/*', ['SEND', 'SEND_MULTIPLE']],
  ['text/plain', ['SEND']],
])('%s can be shared into the one running activity', (type, actions) => {
  const filter = Array.from(
    manifest.getElementsByTagName('intent-filter'),
  ).find(each => attributesOf(each, 'data')[0]?.['android:mimeType'] === type);
  expect([
    ...namesOf(filter, 'action'),
    ...namesOf(filter, 'category'),
  ]).toEqual([
    ...actions.map(action => `android.intent.action.${action}`),
    'android.intent.category.DEFAULT',
  ]);
  expect(activity['android:launchMode']).toBe('singleTask');
  expect(activity['android:exported']).toBe('true');
});

test('Recents replays neither a shared image nor shared text', () => {
  const [, onReplay] = sourceOf(activity).match(/isFromRecents\) {([^}]*)}/);
  expect(onReplay.match(/(?<=removeExtra\(Intent\.)\w+/g)).toEqual([
    'EXTRA_STREAM',
    'EXTRA_TEXT',
  ]);
});

test('a release never takes the debug key', () => {
  const [, release] = gradle.match(/buildTypes[^]*?release {([^}]*)}/);
  expect(release.trim()).toBe(
    'signingConfig = signingConfigs.findByName("release")',
  );
  expect(gradle).toMatch(/"preReleaseBuild" && !releaseKeystore[^}]*throw/);
});

describe('privacy', () => {
  /** What the app's and the libraries' manifests ask for, less what ours remove. */
  function permissionsOf(variant) {
    const libraries = Object.keys(dependencies)
      .map(library => `node_modules/${library}/android/src/main`)
      .filter(existsSync)
      .flatMap(folder => filesIn(folder, /Manifest\w*\.xml$/).map(readXml));
    const entries = [manifest, manifestOf(variant), ...libraries].flatMap(
      each => attributesOf(each, 'uses-permission'),
    );
    const granted = new Set(entries.map(entry => entry['android:name']));
    entries
      .filter(entry => entry['tools:node'] === 'remove')
      .forEach(entry => granted.delete(entry['android:name']));
    return [...granted].map(each => each.split('.').pop()).sort();
  }

  test('a release may only vibrate', () => {
    expect(permissionsOf('release')).toEqual(['VIBRATE']);
  });

  test.each(['debug', 'debugOptimized'])('%s can also reach Metro', variant => {
    expect(permissionsOf(variant)).toEqual(['INTERNET', 'VIBRATE']);
  });

  test.each(['cloud-backup', 'device-transfer'])('%s is off', section => {
    expect(application['android:allowBackup']).toBe('false');
    const rules = application['android:dataExtractionRules'].slice(1);
    const [node] = Array.from(
      readXml(`${RESOURCES}/${rules}.xml`).getElementsByTagName(section),
    );
    expect(attributesOf(node, 'exclude')).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
        domain,
        path: '.',
      })),
    );
  });
});
