import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import Button from '../controls/button';
import HeaderBar from '../header/header_bar';
import IconButton from '../header/icon_button';
import HistoryButton from './history_button';
import QueueButton from './queue_button';

export default observer(function EditorHeader({session}) {
  const {markup} = session;
  const navigation = useNavigation();

  function showSaveSheet() {
    session.prepareToSave();
    // The image goes to the encoder first, which then works while the sheet renders.
    setTimeout(() => navigation.navigate('Save', {type: 'image'}), 0);
  }

  return (
    <HeaderBar
      left={
        <>
          <IconButton
            icon="close"
            label="Cancel"
            testID="editor-cancel"
            onPress={() => navigation.goBack()}
          />
          <QueueButton />
        </>
      }
      right={
        markup && (
          <>
            <HistoryButton
              name="undo"
              label="Undo"
              isEnabled={() => markup.can_undo}
              onPress={markup.undo}
            />
            <HistoryButton
              name="redo"
              label="Redo"
              isEnabled={() => markup.can_redo}
              onPress={markup.redo}
            />
            <Button
              label="Save"
              inBar
              testID="editor-save"
              style={styles.save}
              onPress={showSaveSheet}
            />
          </>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  save: {
    minWidth: 68,
    paddingHorizontal: 10,
    marginRight: 4,
    marginVertical: 3,
  },
});
