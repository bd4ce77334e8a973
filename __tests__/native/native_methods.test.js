/** @jest-environment node */
// What the app relies on in the installed libraries, and no fake could show.
import {read} from './support';

const sourceOf = path => read(`node_modules/${path}`);

/** A method's text, up to the brace that is indented as its first line is. */
const methodOf = (source, name) =>
  source.match(
    new RegExp(`^( *)(RCT_EXPORT_METHOD\\(|\\w.* )${name}\\b[^]*?^\\1}`, 'm'),
  )[0];

describe('on iOS, only the main queue reaches UIKit and the main actor', () => {
  const MAIN_QUEUE_BLOCK =
    /^( *)dispatch_async\(dispatch_get_main_queue[^]*?^\1}/gm;
  const PICKER = '@react-native-documents/picker/ios/RNDocumentPicker.mm';

  test.each([
    ['pick', PICKER],
    ['writeDocuments', PICKER],
    ['releaseSecureAccess', PICKER],
    [
      'launchImageLibrary',
      'react-native-image-picker/ios/ImagePickerManager.mm',
    ],
  ])('%s moves to it', (name, path) => {
    const method = methodOf(sourceOf(path), name);
    expect(method).toContain('[self');
    expect(method.replace(MAIN_QUEUE_BLOCK, '')).not.toContain('[self');
  });

  test.each([
    'react-native-share/ios/RNShare.mm',
    'react-native-haptic-feedback/ios/RNHapticFeedback/RNHapticFeedback.mm',
  ])('%s runs on it', path => {
    expect(sourceOf(path)).toMatch(
      /methodQueue\s*{\s*return dispatch_get_main_queue/,
    );
  });
});

describe('react-native-fs', () => {
  const ios = sourceOf('react-native-fs/RNFSManager.m');
  const android = sourceOf(
    'react-native-fs/android/src/main/java/com/rnfs/RNFSManager.java',
  );

  test('on Android a copy waits for no other, and stops once it is removed', () => {
    expect(methodOf(android, 'copyFile')).toContain('THREAD_POOL_EXECUTOR');
    expect(methodOf(android, 'class CopyFileTask')).toMatch(
      /while[^}]*!new File\(destPath\)\.exists\(\)\) {\s*throw/,
    );
  });

  // A backup reads the header of every image, and a restore hashes it.
  test.each(['read', 'readFile', 'hash'])(
    'on Android %s closes its file',
    name => {
      expect(methodOf(android, `void ${name}`)).toContain('try (InputStream');
    },
  );

  test('both give the usable space, which on iOS counts what can be purged', () => {
    expect(methodOf(android, 'getFSInfo')).toContain('"usableSpace"');
    expect(methodOf(ios, 'getFSInfo')).toMatch(
      /AvailableCapacityForImportantUsageKey[^]*"usableSpace"/,
    );
  });
});

test('on Android, a backup’s target is removed only once writing over it has begun', () => {
  const folder =
    '@react-native-documents/picker/android/src/main/java/com/reactnativedocumentpicker';
  const writing = methodOf(
    sourceOf(`${folder}/FileOperations.kt`),
    'writeDocumentImpl',
  );
  expect(sourceOf(`${folder}/RNDocumentPickerModule.kt`)).not.toContain(
    'deleteDocument',
  );
  expect(writing).toMatch(
    /openInputStream[^]*openOutputStream[^]*try {\s*copyStreamToAnother[^}]*} catch[^}]*deleteDocument/,
  );
});
