import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import EditorBody from '../../components/editor/editor_body';
import EditorHeader from '../../components/editor/editor_header';
import {confirmDiscard} from '../../components/sheets/confirm_discard';
import EditorStore from '../../stores/Editor';

const WARNING = 'This edit has not been saved.';

// A component of its own, so that a first stroke re-renders nothing else.
const LeaveGuard = observer(function LeaveGuard({session}) {
  const navigation = useNavigation();
  // The session is read again here: a save leaves before the next render.
  usePreventRemove(session.has_changes, async ({data}) => {
    if (!session.has_changes || (await confirmDiscard(WARNING))) {
      navigation.dispatch(data.action);
    }
  });
  return null;
});

export default observer(function Editor() {
  // The store moves on to the next shared image while this screen is leaving.
  const [session] = useState(EditorStore.session);
  return (
    <View style={styles.screen}>
      <LeaveGuard session={session} />
      <EditorHeader session={session} markup={session.markup} />
      <EditorBody session={session} />
    </View>
  );
});

const styles = StyleSheet.create({screen: {flex: 1}});
