import {usePreventRemoveContext} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect, useRef} from 'react';
import Editor from '../../stores/Editor';
import Settings from '../../stores/Settings';
import {explain} from '../../utils/problem';
import {ask, attempt} from '../sheets/ask';
import {currentSheet} from '../sheets/present';

async function tellOf(problems) {
  const [problem] = problems;
  if (problem.kind !== 'photo-access') {
    const title =
      problems.length > 1
        ? `${problems.length} images were not imported`
        : 'One image was not imported';
    await ask({title, message: explain(problem)});
    return;
  }
  const choices = [
    {id: 'settings', label: 'Open settings', testID: 'open-settings'},
  ];
  if (await ask({title: problem.message, choices})) {
    await attempt('Settings did not open', Settings.openSystemSettings());
  }
}

/** Gives each waiting image its turn, and keeps the Editor's route and session in step. */
export default observer(function EditorLauncher({routes, navigation}) {
  const {session, has_next, problems, form} = Editor;
  const {preventedRoutes} = usePreventRemoveContext();
  const isShown = routes.some(({name}) => name === 'Editor');
  // A screen with unsaved changes prevents its own removal.
  const isFormOpen = routes.some(
    ({name, key}) => name === 'Save' || preventedRoutes[key]?.preventRemove,
  );
  const isFree = !isFormOpen && !currentSheet() && problems.length === 0;
  const wasShown = useRef(false);

  useEffect(() => Editor.listen(), []);

  useEffect(() => {
    if (problems.length > 0) {
      tellOf(Editor.takeProblems());
    }
  }, [problems]);

  useEffect(() => {
    if (has_next && isFree) {
      Editor.openNext();
    }
  }, [has_next, isFree]);

  useEffect(() => {
    if (session) {
      navigation.navigate('Editor');
    }
  }, [navigation, session]);

  useEffect(() => {
    if (wasShown.current && !isShown) {
      Editor.close();
    }
    wasShown.current = isShown;
  }, [isShown]);

  useEffect(() => {
    if (form) {
      navigation.navigate(...form);
    }
  }, [navigation, form]);

  return null;
});
