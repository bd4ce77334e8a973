// From a reading to the list and the Viewer.
import {save, scriptModels} from './support';
import {action, when} from 'mobx';
import {AppState} from 'react-native';
import {arrange} from '../../src/api/words/arrange';
import Archive from '../../src/stores/Archive';
import Editor from '../../src/stores/Editor';
import Reading from '../../src/stores/Reading';
import {
  headlineOf,
  matchedBoxesOf,
  matchedLineOf,
} from '../../src/utils/picture_words';
import {countOf, hold, pngOf, settle} from '../editor/support';
import {linkOnnxRuntime} from '../support/fakes/onnxruntime';
import {query} from '../support/phone';
import {makeImage} from '../support/pixels';

jest.mock('../../src/stores/Editor', () => ({
  __esModule: true,
  default: require('mobx').observable({shown: [], batch: null}),
}));

describe('while the tabs are on show', () => {
  let stop;
  const changeApp = state => AppState.addEventListener.mock.lastCall[1](state);
  const changeEditor = action(to => Object.assign(Editor, to));

  beforeEach(async () => {
    linkOnnxRuntime();
    scriptModels('balcony');
    for (let count = 0; count < 2; count++) {
      await save(pngOf(makeImage(64, 64)));
    }
    await Archive.show({search: 'balcony'});
    stop = Reading.watch();
  });

  afterEach(async () => {
    stop();
    await settle();
  });

  test('a search gains each match as it is read, and counts the rest', async () => {
    const second = hold('decode', 2);
    await second.reached;
    expect([Archive.rows.length, Reading.waiting_count]).toEqual([1, 1]);
    second.open();
    await when(() => Reading.waiting_count === 0);
    expect(Archive.rows).toHaveLength(2);
  });

  test.each([
    ['an edit', isOn => changeEditor({shown: isOn ? ['edit'] : []})],
    ['a batch', isOn => changeEditor({batch: isOn || null})],
    ['leaving the app', isOn => changeApp(isOn ? 'inactive' : 'active')],
  ])('reading gives way to %s, and then goes on', async (_, set) => {
    const first = hold('decode');
    await first.reached;
    set(true);
    first.open();
    await settle();
    expect(countOf('rawPixels')).toBe(0);
    expect(Reading.problem).toBeNull();
    set(false);
    await when(() => Archive.rows.length === 2);
    expect(query('SELECT 1 FROM ImageWords WHERE failures')).toEqual([]);
  });

  test('reading waits while the list scrolls, and then goes on', async () => {
    const scrolling = setInterval(Reading.noteScroll, 20);
    await new Promise(resolve => setTimeout(resolve, 1500));
    clearInterval(scrolling);
    expect(countOf('rawPixels')).toBe(0);
    await when(() => Archive.rows.length === 2);
  });
});

describe('a match in a picture', () => {
  // Each letter is 10 px wide, and each line 20 px tall.
  const lines = ['New carpets', 'No pets, a bal-', 'cony by the park'].map(
    (text, index) => ({
      text,
      score: 1,
      box: {x: 0, y: 20 * index, w: 10 * text.length, h: 20},
      centres: [...text].map((_, at) => 10 * at + 5),
    }),
  );
  const {words, places} = arrange(lines, {width: 200});
  const item = {title: 'Park', note: '', words, places: JSON.stringify(places)};

  test('is the line with a whole word that the title and note lack', () => {
    expect(matchedLineOf(item, 'carp')).toEqual(['New ', 'carp', 'ets']);
    expect(matchedLineOf(item, 'park pets').slice(0, 2)).toEqual([
      'No ',
      'pets',
    ]);
    expect(matchedLineOf(item, 'park')).toBeNull();
    expect(matchedBoxesOf(item, 'park')).toEqual([]);
  });

  test('has a box on each line of a word that is split', () => {
    expect(matchedBoxesOf(item, 'balcony')).toEqual([
      {x: 107.5, y: 20, w: 45, h: 20},
      {x: -2.5, y: 40, w: 45, h: 20},
    ]);
  });
});

test.each([
  ['12 Jan 2027, 14:02', 'Glycolysis'],
  ['12 Jan 2027, 14:02 (7)', 'Glycolysis'],
  ['Lecture, 12 Jan 2027, 14:02', null],
])('the title “%s” gives way to %s', (title, expected) => {
  expect(headlineOf({title, headline: 'Glycolysis'})).toBe(expected);
});
