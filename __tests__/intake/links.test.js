import {
  dieAfter,
  find,
  image,
  isSheetOpen,
  kill,
  launch,
  openImage,
  relaunch,
  returnToApp,
  savedItems,
  share,
  tap,
  type,
  valueOf,
  wait,
  withCategory,
} from './app';
import {screen} from '@testing-library/react-native';
import {leaveCaptioned, shareText} from '../support/fakes/share_menu';
import {device, isOnDevice} from './support';

const shown = () => ['url', 'title', 'note'].map(id => valueOf(`field-${id}`));

function shareLink(text, subject) {
  shareText(text, {subject});
  return returnToApp();
}

async function launchOn(os) {
  device.wipe(os);
  await withCategory();
  await launch();
}

afterEach(kill);

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => launchOn(os));

  test('a shared page opens the Save sheet with its address and title, once', async () => {
    await shareLink('https://example.org/soup', 'Lentil soup');
    await returnToApp();
    expect(shown()).toEqual(['https://example.org/soup', 'Lentil soup', '']);
    await tap('save');
    await relaunch();
    expect([find('save'), find('resume-edit')]).toEqual([null, null]);
    expect(await savedItems()).toMatchObject([
      {title: 'Lentil soup', link: {url: 'https://example.org/soup'}},
    ]);
  });

  test('it waits for an open form, in order among images', async () => {
    await tap('add', 'add-link');
    await shareLink('Worth a read https://example.org/a');
    await share(1);
    expect(shown()).toEqual(['', '', '']);
    await tap('back');
    expect(shown()).toEqual(['https://example.org/a', 'Worth a read', '']);
    await tap('back', 'discard');
    expect([openImage(), find('queue-place')]).toEqual([1, null]);
    expect(isOnDevice('Worth a read')).toBe(false);
  });

  test('it is offered after a kill, whether it was open or waiting', async () => {
    await shareLink('https://example.org/a', 'First');
    await type('field-note', 'Typed');
    await shareLink('https://example.org/b', 'Second');
    await relaunch();
    expect(screen.getByText('2 links were not saved')).toBeTruthy();
    await tap('resume-edit');
    expect(shown()).toEqual(['https://example.org/a', 'First', 'Typed']);
    await tap('save');
    expect(shown()).toEqual(['https://example.org/b', 'Second', '']);
  });

  test('a message with two addresses opens the form, and a paste replaces it, also after a kill', async () => {
    const text = 'Soup\nhttps://example.org/a\n\nOur app: https://example.com';
    await shareLink(text);
    expect(shown()).toEqual(['https://example.org/a', 'Soup', text]);
    await relaunch();
    await tap('resume-edit');
    await type('field-url', 'Stew https://example.org/b');
    expect(shown()).toEqual(['https://example.org/b', 'Stew', '']);
  });

  test('the text that comes with an image is saved as its note', async () => {
    leaveCaptioned({text: 'Look https://example.org/a'}, image(1));
    await returnToApp();
    await tap('editor-save', 'save');
    expect(await savedItems()).toMatchObject([
      {type: 'image', note: 'Look https://example.org/a'},
    ]);
  });

  test('text with no address is refused, and kept nowhere', async () => {
    await shareLink('Buy more lentils');
    expect(screen.getByText(/no web address/)).toBeTruthy();
    await relaunch();
    expect([isSheetOpen(), find('resume-edit'), isOnDevice('lentils')]).toEqual(
      [false, null, false],
    );
  });
});

test('on iOS, the sender’s own link is taken, with no return to the app', async () => {
  await launchOn('ios');
  const text = 'Soup from https://example.com';
  shareText(text, {url: 'https://example.org/a'});
  await wait(4000);
  expect(shown()).toEqual(['https://example.org/a', text, '']);
});

test('on iOS, a kill at any step of taking a link in leaves it exactly once', async () => {
  await launchOn('ios');
  const STEP_COUNT = 16;
  for (let steps = 0; steps < STEP_COUNT; steps++) {
    dieAfter(steps);
    await shareLink(`https://example.org/${steps}`);
    await relaunch();
    await tap(...['resume-edit'].filter(find), 'save');
    expect([find('save'), find('resume-edit')]).toEqual([null, null]);
  }
  expect(await savedItems()).toHaveLength(STEP_COUNT);
}, 60000);
