import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StatusBar, StyleSheet, View} from 'react-native';
import {PaletteContext} from '../../components/controls/use_palette';
import {NoCopyWarning} from '../../components/editor/banners';
import EditorBody from '../../components/editor/editor_body';
import {useEdit} from '../../components/items/use_edit';
import {VIEWER_PALETTE} from '../../utils/theme';

export default observer(function Editor() {
  const session = useEdit();
  const isFocused = useIsFocused();
  return (
    <PaletteContext value={VIEWER_PALETTE}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.screen}>
        <NoCopyWarning />
        <EditorBody session={session} />
      </View>
    </PaletteContext>
  );
});

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: VIEWER_PALETTE.bar},
});
