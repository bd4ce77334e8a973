import {StackActions} from '@react-navigation/native';
import {autorun, reaction} from 'mobx';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {ask, attempt} from '../../components/sheets/ask';
import {currentSheet} from '../../components/sheets/present';
import Editor from '../../stores/Editor';
import Settings from '../../stores/Settings';

const SCREENS = {image: 'Editor', link: 'SaveLink', details: 'Detail'};

const OPEN_SETTINGS = {
  id: 'settings',
  label: 'Open settings',
  testID: 'open-settings',
};

/** Tells the user one of the Editor store's notices. */
async function showNotice({title, message, kind}) {
  if (kind !== 'photo-access') {
    await ask({title, message});
  } else if (await ask({title: message, choices: [OPEN_SETTINGS]})) {
    await attempt('Settings did not open', Settings.openSystemSettings());
  }
}

function followEditor(navigation) {
  /** How many routes there are from an edit's own to the top. */
  function depthOf({id}) {
    const routes = [...navigation.getRootState().routes].reverse();
    return routes.findIndex(({params}) => params?.editId === id) + 1;
  }

  const push = ({id, form}) =>
    navigation.dispatch(StackActions.push(SCREENS[form], {editId: id}));

  const pop = edit =>
    navigation.dispatch(
      edit.is_revealed
        ? StackActions.popTo('Tabs', {screen: 'Archive'})
        : StackActions.pop(depthOf(edit)),
    );

  function pushNew(shown, before = []) {
    shown.filter(edit => !before.includes(edit)).forEach(push);
  }

  function popClosed() {
    const closed = Editor.shown.find(({state}) => state === 'closed');
    if (closed && depthOf(closed) > 0) {
      Keyboard.dismiss();
      pop(closed);
    }
  }

  function releaseGone() {
    Editor.shown.filter(edit => depthOf(edit) === 0).forEach(Editor.release);
  }

  function showNext() {
    if (Editor.notices.length > 0) {
      showNotice(Editor.takeNotice());
    } else if (Editor.can_open_next && !currentSheet()) {
      Editor.openNext();
    }
  }

  const stops = [
    reaction(() => Editor.shown, pushNew, {fireImmediately: true}),
    // Archive has just rendered a saved item. Leaving too would make one long task.
    autorun(popClosed, {scheduler: run => setTimeout(run)}),
    navigation.addListener('state', releaseGone),
    autorun(showNext),
    Editor.listen(),
  ];
  return () => stops.forEach(stop => stop());
}

/** Gives each edit that is shown a route, for as long as it is not closed. */
export default function useEditRoutes(navigation) {
  useEffect(() => followEditor(navigation), [navigation]);
}
