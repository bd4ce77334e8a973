import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import {currentThread, inkThread} from '../src/api/pixels/thread';
import {loadFiles} from '../src/api/words/Runtime.web';
import './canvas_touches';
import './long_press';

async function download(url) {
  const response = await fetch(url, {priority: 'low'});
  return response.blob();
}

/** Loads what the app's modules expect to find. Import them only afterwards. */
export function loadRuntime() {
  // These are large, and the app opens without waiting for them.
  loadFiles(download);
  return Promise.all([
    LoadSkiaWeb({locateFile: () => canvasKitUrl}),
    // Now, so that the running app requests nothing. A first job reports a failure.
    Promise.allSettled([
      currentThread().ready,
      inkThread.currentThread().ready,
    ]),
    ...[...document.fonts].map(font => font.load()),
  ]);
}

export async function launch() {
  const [{AppRegistry}, {name}] = await Promise.all([
    import('react-native'),
    import('../app.json'),
    import('../index'),
  ]);
  AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
}
