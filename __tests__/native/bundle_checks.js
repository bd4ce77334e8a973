import {statSync} from 'node:fs';
import {relative} from 'node:path';
import {reactNative, read, run, scratchFolder} from './support';
import {compileWorklets, HERMESC, workletsIn} from './worklets';

const BUNDLING_MS = 300000;

const BROWSER_ONLY =
  /\.(web|worker)\.\w+$|node_modules\/(react-native-web|react-dom|canvaskit-wasm|onnxruntime-web|comlink|@sqlite\.org|@zip\.js)\//;
const SHIPPED = /^(src\/|index\.js$|app\.json$)/;
// How code reaches a browser, or lets a test or a benchmark reach into it.
const GLOBAL_ACCESS =
  /(?<![.\w])(window|document|navigator|globalThis|global|process)(\.\w|\[)/;

// Only the UI thread's runtime has these, and only components are sure to run there.
const UI_GLOBALS = [
  'cancelAnimationFrame',
  'clearTimeout',
  'requestAnimationFrame',
  'setTimeout',
];

/** Bundles the app before the tests, checks its worklets, and gives its path. */
export function checkWorklets(platform, {isDevelopment}) {
  const bundle = `${scratchFolder()}/${platform}.js`;

  beforeAll(() => {
    reactNative(
      ...['bundle', '--entry-file', 'index.js', '--platform', platform],
      ...['--dev', String(isDevelopment), '--minify', 'false'],
      ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    );
  }, BUNDLING_MS);

  test("compiles each worklet, and ours use only their runtime's globals", () => {
    const worklets = workletsIn(bundle);
    const globalsIn = files =>
      compileWorklets(
        worklets.filter(({file}) => files.test(file)),
        `${bundle}.worklets.js`,
      );
    expect(globalsIn(/^node_modules\//)).toContain('console');
    expect(globalsIn(/^src\/components\//).sort()).toEqual(UI_GLOBALS);
    expect(globalsIn(/^src\/(?!components)/)).toEqual(
      // Every runtime has it, and a worklet that makes another keeps a stack with it.
      isDevelopment ? ['global'] : [],
    );
  });

  return bundle;
}

/** Each platform calls this from its own file, so that both build at once. */
export function checkBundle(platform) {
  const bundle = checkWorklets(platform, {isDevelopment: false});
  let modules;
  let ours;

  beforeAll(() => {
    modules = JSON.parse(read(`${bundle}.map`))
      .sources.filter(path => path.startsWith(process.cwd()))
      .map(path => relative('.', path).replaceAll('\\', '/'));
    ours = modules.filter(path => !path.startsWith('node_modules/'));
  });

  test(
    'compiles to Hermes bytecode',
    () => {
      run(
        HERMESC,
        ...['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle],
      );
      expect(statSync(`${bundle}.hbc`).size).toBeGreaterThan(0);
    },
    BUNDLING_MS,
  );

  test("holds this system's share-in, and no browser-only module", () => {
    expect(ours).toContain(`src/api/intake/ShareIn.${platform}.js`);
    expect(modules.filter(path => BROWSER_ONLY.test(path))).toEqual([]);
  });

  test('holds no test, benchmark or hook for one', () => {
    expect(ours.filter(path => !SHIPPED.test(path))).toEqual([]);
    // That one keeps its pixels on the global of its own worklet runtime.
    expect(ours.filter(path => GLOBAL_ACCESS.test(read(path)))).toEqual([
      'src/api/pixels/Background.js',
    ]);
  });
}
