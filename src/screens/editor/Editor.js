import {useFocusEffect, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DOUBLE_TAP_MS} from '../../components/controls/tap_shield';
import EditorBody from '../../components/editor/editor_body';
import EditorHeader from '../../components/editor/editor_header';
import {confirmDiscard} from '../../components/sheets/confirm_discard';
import EditorStore from '../../stores/Editor';

const WARNING = 'This edit has not been saved.';

/** Lets the screen go after a save, or by a Cancel or a Back that was meant for it. */
function useDiscardGuard(session, route, navigation) {
  const focusedAt = useRef(Infinity);
  useFocusEffect(
    useCallback(() => {
      focusedAt.current = Date.now();
      return () => (focusedAt.current = Infinity);
    }, []),
  );

  // Android's Back comes from no screen. One that comes at once was the second
  // of two, and its first closed the Save sheet or the image before.
  const isMeant = ({source}) =>
    source
      ? source === route.key
      : Date.now() - focusedAt.current > DOUBLE_TAP_MS;

  usePreventRemove(true, async ({data: {action}}) => {
    if (session.draft.is_saved) {
      navigation.dispatch(action);
    } else if (
      isMeant(action) &&
      (!session.has_changes || (await confirmDiscard(WARNING)))
    ) {
      EditorStore.discard();
      navigation.dispatch(action);
    }
  });
}

export default function Editor({route, navigation}) {
  // The store moves on to the next image while this screen is leaving.
  const [session] = useState(EditorStore.session);
  useDiscardGuard(session, route, navigation);
  return (
    <View style={styles.screen}>
      <EditorHeader session={session} />
      <EditorBody session={session} />
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
