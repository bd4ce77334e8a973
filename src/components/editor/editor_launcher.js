import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import Editor from '../../stores/Editor';
import Settings from '../../stores/Settings';
import {explain} from '../../utils/problem';
import {ask, attempt} from '../sheets/ask';

async function tellOf(problem) {
  if (problem.kind !== 'photo-access') {
    await ask({title: 'The image was not imported', message: explain(problem)});
    return;
  }
  const choices = [
    {id: 'settings', label: 'Open settings', testID: 'open-settings'},
  ];
  if (await ask({title: problem.message, choices})) {
    await attempt('Settings did not open', Settings.openSystemSettings());
  }
}

/** Shows the Editor for as long as there is a session, and the other way round. */
export default observer(function EditorLauncher() {
  const navigation = useNavigation();
  const {session, problem} = Editor;

  useEffect(() => Editor.listenForShares(), []);

  useEffect(() => {
    if (!session) {
      return undefined;
    }
    navigation.navigate('Editor');
    return navigation.addListener('state', () => {
      const isShown = navigation
        .getState()
        .routes.some(({name}) => name === 'Editor');
      if (!isShown && Editor.session === session) {
        Editor.endSession();
      }
    });
  }, [navigation, session]);

  useEffect(() => {
    if (problem) {
      Editor.setProblem(null);
      tellOf(problem);
    }
  }, [problem]);

  return null;
});
