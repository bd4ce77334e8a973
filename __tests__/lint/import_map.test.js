/** @jest-environment node */
import {ESLint} from 'eslint';

const eslint = new ESLint();

async function mayImport(filePath, source) {
  const [{messages}] = await eslint.lintText(`import '${source}';\n`, {
    filePath,
  });
  return !messages.some(({ruleId}) => ruleId === 'no-restricted-imports');
}

test.each([
  ['src/stores/Any.js', '../api/archive/Repository', true],
  ['src/stores/Any.js', '../api/archive/items', false],
  ['src/stores/models/Any.js', '../../api/pixels/Pixels', true],
  ['src/stores/models/Any.js', '../../api/intake/formats/png', false],
  ['src/api/backup/any.js', '../archive/Repository', true],
  ['src/api/backup/any.js', '../archive/connection', false],
  ['src/api/backup/any.js', '../archive/fields', true],
  ['src/api/backup/merge/any.js', '../../archive/fields', true],
  ['src/api/backup/merge/any.js', '../../archive/items', false],
  ['src/api/intake/any.js', '../disk/Disk', true],
  ['src/api/disk/any.js', '../archive/layout', false],
  ['src/api/disk/any.js', 'react-native-fs', true],
  ['src/api/intake/any.js', 'react-native-fs', false],
  ['src/api/backup/any.js', 'react-native-fs', false],
  ['src/stores/Any.js', '../api/disk/Disk', false],
  ['src/api/sharing/any.js', '../pixels/Pixels', true],
  ['src/api/sharing/any.js', '../archive/items', false],
  ['src/api/words/any.js', '../pixels/Pixels', true],
  ['src/stores/Any.js', '../api/words/Runtime', false],
  ['src/api/archive/any.js', '../backup/Backups', false],
  ['src/api/pixels/any.js', '../intake/Intake', false],
  ['src/api/intake/any.js', '../../stores/Editor', false],
  ['src/components/cells/any.js', '../../api/archive/Repository', false],
  ['src/canvas/any.js', 'react', false],
])('lint lets %s import %s: %s', async (filePath, source, isAllowed) => {
  expect(await mayImport(filePath, source)).toBe(isAllowed);
});
