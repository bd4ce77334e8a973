import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import EditorBody from '../../components/editor/editor_body';
import NoCopyWarning from '../../components/editor/no_copy_warning';
import {useEdit} from '../../components/items/use_edit';

export default observer(function Editor() {
  const session = useEdit();
  return (
    <View style={styles.screen}>
      <NoCopyWarning />
      <EditorBody session={session} />
    </View>
  );
});

const styles = StyleSheet.create({screen: {flex: 1}});
