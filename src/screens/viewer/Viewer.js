import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import BackArrow from '../../components/header/back_arrow';
import HeaderBar from '../../components/header/header_bar';
import IconButton from '../../components/header/icon_button';
import {useItem} from '../../components/items/use_item';
import {confirmDeleteItem} from '../../components/sheets/confirm_delete';
import ViewerBody from '../../components/viewer/viewer_body';

export default observer(function Viewer({route, navigation}) {
  const {itemId} = route.params;
  const item = useItem(itemId);
  const deleteItem = () => confirmDeleteItem(item);

  return (
    <View style={styles.screen}>
      <HeaderBar
        title={item?.title}
        left={<BackArrow />}
        right={
          item && (
            <>
              <IconButton
                icon="details"
                label="Details"
                testID="details"
                onPress={() => navigation.navigate('Detail', {itemId})}
              />
              <IconButton
                icon="delete"
                label="Delete"
                testID="viewer-delete"
                onPress={deleteItem}
              />
            </>
          )
        }
      />
      {item && (
        <ViewerBody
          key={item.image.filePath}
          item={item}
          onDelete={deleteItem}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({screen: {flex: 1}});
