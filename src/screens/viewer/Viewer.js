import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {PaletteContext} from '../../components/controls/use_palette';
import {useItem} from '../../components/items/use_item';
import ViewerBars from '../../components/viewer/viewer_bars';
import ViewerPicture from '../../components/viewer/viewer_picture';
import Viewing from '../../stores/models/Viewing';
import {VIEWER_PALETTE} from '../../utils/theme';

export default observer(function Viewer({route, navigation}) {
  const [viewing] = useState(() =>
    Viewing.create({item_id: route.params.itemId}),
  );
  const isFocused = useIsFocused();
  const item = useItem(viewing.item_id);
  useEffect(() => {
    if (item) {
      viewing.show(item);
    }
  }, [viewing, item]);
  // Only from the top: Details, or an image shared meanwhile, may lie above.
  useEffect(() => {
    if (item === null && isFocused) {
      viewing.leaveDeleted().then(isAny => isAny || navigation.goBack());
    }
  }, [viewing, item, isFocused, navigation]);
  useEffect(() => viewing.close, [viewing]);

  return (
    <PaletteContext value={VIEWER_PALETTE}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.screen}>
        {viewing.item && <ViewerPicture viewing={viewing} />}
        <ViewerBars viewing={viewing} />
      </View>
    </PaletteContext>
  );
});

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: VIEWER_PALETTE.background},
});
