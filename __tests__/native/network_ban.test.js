/** @jest-environment node */
import {ESLint} from 'eslint';

const eslint = new ESLint();

async function objectionsTo(code, filePath) {
  const [{messages}] = await eslint.lintText(code, {filePath});
  return messages.filter(({message}) => message.includes('no network calls'));
}

describe.each(['src/api/Any.js', 'src/api/Any.web.js', 'src/screens/Any.js'])(
  'in %s',
  filePath => {
    test.each([
      'fetch(url);',
      'window.fetch(url);',
      'const {fetch: get} = globalThis;',
      'new XMLHttpRequest();',
      'new WebSocket(url);',
      'new EventSource(url);',
      'navigator.sendBeacon(url);',
      'RNFS.downloadFile(options);',
      'RNFS.uploadFiles(options);',
      'Skia.Data.fromURI(url);',
    ])('lint forbids %s', async code => {
      expect(await objectionsTo(code, filePath)).toHaveLength(1);
    });

    test('lint allows handing a link to the system', async () => {
      expect(await objectionsTo('Linking.openURL(url);', filePath)).toEqual([]);
    });
  },
);
