import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {TOOLS} from '../../canvas/tools/tools';
import Button from '../controls/button';
import HeaderBar from '../header/header_bar';
import IconButton from '../header/icon_button';
import Hint from './hint';
import HistoryButtons from './history_buttons';
import QueueButton from './queue_button';
import SideBar from './side_bar';
import ZoomButton from './zoom_button';

export function SaveButton({session}) {
  const navigation = useNavigation();

  function showSaveSheet() {
    session.prepareToSave();
    // The image goes to the encoder first, which then works while the sheet renders.
    setTimeout(() => navigation.navigate('Save'), 0);
  }

  return (
    <Button
      label="Save"
      inBar
      testID="editor-save"
      style={styles.save}
      onPress={showSaveSheet}
    />
  );
}

/** The zoom, or else, until the first mark, how to use the tool. */
const Status = observer(function Status({markup, isUpright}) {
  const {viewpoint, tool, next_id} = markup;
  const {hint} = TOOLS[tool];
  if (viewpoint.zoom !== 1) {
    return <ZoomButton viewpoint={viewpoint} />;
  }
  return hint && next_id === 0 && <Hint isUpright={isUpright}>{hint}</Hint>;
});

const Leading = observer(function Leading({session: {markup}, isUpright}) {
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="close"
        label="Cancel"
        testID="editor-cancel"
        onPress={() => navigation.goBack()}
      />
      {!isUpright && <QueueButton />}
      <View style={styles.status}>
        {markup && <Status markup={markup} isUpright={isUpright} />}
      </View>
    </>
  );
});

/** On a wide screen. The left thumb gets Undo and Redo, and the right one Save. */
export const SideHeader = observer(function SideHeader({session}) {
  return (
    <SideBar side="left" style={styles.side}>
      <Leading session={session} isUpright />
      <HistoryButtons markup={session.markup} />
    </SideBar>
  );
});

export const TopHeader = observer(function TopHeader({session}) {
  return (
    <HeaderBar
      left={<Leading session={session} />}
      right={session.markup && <SaveButton session={session} />}
    />
  );
});

const styles = StyleSheet.create({
  side: {width: 56},
  status: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  save: {minWidth: 68, paddingHorizontal: 10, marginHorizontal: 4},
});
