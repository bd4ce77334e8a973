import {find, PHONE, press, showApp, showModal} from './form_support';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import {addCategory} from '../../src/components/categories/category_menu';
import Field from '../../src/components/forms/field';
import Editor from '../../src/stores/Editor';
import {addImage, addLink, addPath} from '../storage/support';

const KEYBOARD_HEIGHT = 336;
const FORM_HEIGHT = {whole: 650, withKeyboard: 300};
const FIELD_HEIGHT = 100;

const {scrollTo} = ScrollView.prototype;
const {focus} = TextInput.prototype;

const scrolledTo = () => scrollTo.mock.lastCall[0].y;

const layOut = (element, layout) =>
  act(async () =>
    element.props.onLayout({nativeEvent: {layout}, persist() {}}),
  );

const form = () => screen.UNSAFE_getByType(ScrollView);
const page = () => screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
const fieldNamed = label =>
  screen.UNSAFE_getAllByType(Field).find(field => field.props.label === label)
    .children[0];

const sheetRoom = () =>
  Math.min(
    ...screen.UNSAFE_root.findAll(({props}) => props.style)
      .map(({props}) => StyleSheet.flatten(props.style)?.maxHeight)
      .filter(Number.isFinite),
  );

/** iOS tells of the keyboard before it rises, and Android only afterwards. */
const raiseKeyboard = () =>
  act(async () => {
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      {
        endCoordinates: {
          screenY: PHONE.frame.height - KEYBOARD_HEIGHT,
          height: KEYBOARD_HEIGHT,
        },
      },
    );
  });

/** Opens a form, with its note 400 px down and being typed in. */
async function typeInNote(openForm) {
  await showApp(openForm);
  const note = await find('field-note');
  await layOut(page(), PHONE.frame);
  await layOut(form(), {height: FORM_HEIGHT.whole});
  await layOut(fieldNamed('Note'), {y: 400, height: FIELD_HEIGHT});
  fireEvent(note, 'focus');
}

async function makeRoomForKeyboard() {
  await raiseKeyboard();
  await layOut(form(), {height: FORM_HEIGHT.withKeyboard});
}

const newImage = () => Editor.queue.add([{form: 'image', file: 'image.png'}]);
const detailsOf = add => async () =>
  Editor.showDetails(await add((await addPath('Inbox'))[0]));

beforeEach(() => {
  scrollTo.mockClear();
  focus.mockClear();
});

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  test.each([
    ['a new link', Editor.addLink],
    ['a new image', newImage],
    ['a link’s details', detailsOf(addLink)],
    ['an image’s details', detailsOf(addImage)],
  ])(
    'in %s, the field and Save stay above the keyboard',
    async (_, openForm) => {
      await typeInNote(openForm);
      expect(scrollTo).not.toHaveBeenCalled();

      await makeRoomForKeyboard();
      const {paddingBottom} = StyleSheet.flatten(page().props.style);
      expect(paddingBottom + PHONE.insets.bottom).toBe(KEYBOARD_HEIGHT);
      expect(scrolledTo()).toBe(212);
      expect(form().props.keyboardShouldPersistTaps).toBe('handled');
    },
  );

  test('a name is focused once its sheet is up, which then makes room for the keyboard', async () => {
    await showApp();
    act(() => {
      addCategory(null);
    });
    expect((await find('category-name')).props.autoFocus).toBeFalsy();
    expect(focus).not.toHaveBeenCalled();
    showModal();
    expect(focus).toHaveBeenCalledTimes(1);

    const room = sheetRoom();
    await raiseKeyboard();
    expect(room - sheetRoom()).toBe(KEYBOARD_HEIGHT);
  });
});

test('a name asked for in the open picker is focused at once', async () => {
  await showApp(Editor.addLink);
  await press('field-category');
  showModal();
  await press('category-new');
  expect(focus).toHaveBeenCalledTimes(1);
});

test('a growing note stays in view, until the system has to follow its caret', async () => {
  await typeInNote(Editor.addLink);
  await makeRoomForKeyboard();
  await layOut(fieldNamed('Note'), {y: 400, height: 200});
  expect(scrolledTo()).toBe(312);

  scrollTo.mockClear();
  await layOut(fieldNamed('Note'), {y: 400, height: 900});
  expect(scrollTo).not.toHaveBeenCalled();
});

test('the refusal under a long note is brought into view', async () => {
  await typeInNote(detailsOf(addLink));
  await layOut(fieldNamed('Note'), {y: 400, height: 3000});
  fireEvent.changeText(await find('field-note'), 'n'.repeat(5001));
  await press('save');
  expect(scrolledTo()).toBe(3412 - FORM_HEIGHT.whole);
});

test('each refused Save shows its field, and not the one being typed in', async () => {
  await typeInNote(Editor.addLink);
  await layOut(fieldNamed('URL'), {y: 12, height: FIELD_HEIGHT});
  for (const y of [200, 300]) {
    fireEvent.scroll(form(), {nativeEvent: {contentOffset: {y}}});
    scrollTo.mockClear();
    await press('save');
    await layOut(fieldNamed('Note'), {y: 400 + y, height: 600});
    expect(scrolledTo()).toBe(0);
  }
});

test('Next goes from the address to the title, and then to the note', async () => {
  await showApp(Editor.addLink);
  fireEvent(await find('field-url'), 'submitEditing');
  fireEvent(await find('field-title'), 'submitEditing');
  expect(focus.mock.contexts.map(({props}) => props.testID)).toEqual([
    'field-title',
    'field-note',
  ]);
});
