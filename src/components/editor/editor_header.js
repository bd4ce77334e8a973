import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {TOOLS} from '../../canvas/tools/tools';
import Pill from '../controls/pill';
import HeaderBar from '../header/header_bar';
import IconButton from '../header/icon_button';
import {MainButton, SideBar} from './bar_parts';
import Hint from './hint';
import HistoryButtons from './history_buttons';
import QueueButton from './queue_button';

export const SIDE_HEADER_WIDTH = 56;

export function SaveButton({session}) {
  const navigation = useNavigation();

  function showSaveSheet() {
    session.prepareToSave();
    // The image goes to the encoder first, which then works while the sheet renders.
    setTimeout(() => navigation.navigate('Save'), 0);
  }

  return (
    <MainButton label="Save" testID="editor-save" onPress={showSaveSheet} />
  );
}

/** The zoom, which must never look like a crop; or until the first mark, a hint. */
const Status = observer(function Status({markup, isUpright}) {
  const {viewpoint, tool, next_id} = markup;
  const {hint} = TOOLS[tool];
  const {zoom} = viewpoint;
  if (zoom !== 1) {
    return (
      <Pill
        label={`${zoom}×`}
        aria-label={`Zoom ${zoom}×. Return to 1×`}
        testID="zoom-fit"
        canRepeat
        onPress={viewpoint.resetZoom}
      />
    );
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
  side: {width: SIDE_HEADER_WIDTH},
  status: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
