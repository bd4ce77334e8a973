import {observer} from 'mobx-react-lite';
import {Fragment, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Archive from '../../stores/Archive';
import Categories from '../../stores/Categories';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';

const TOP = {id: null, name: 'All categories'};

/** The way back up from the category on show. */
export default observer(function Breadcrumb() {
  const scroll = useRef(null);
  const path = Categories.pathTo(Archive.category_id);
  return (
    path.length > 0 && (
      <ScrollView
        ref={scroll}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        testID="breadcrumb"
        contentContainerStyle={styles.path}
        onContentSizeChange={() =>
          scroll.current?.scrollToEnd({animated: false})
        }>
        {[TOP, ...path].map(({id, name}) => {
          const isCurrent = id === Archive.category_id;
          return (
            <Fragment key={id}>
              {id && <Icon name="forward" size={16} tone="muted" />}
              <Tappable
                aria-selected={isCurrent}
                testID="crumb"
                style={styles.crumb}
                onPress={() => Archive.show({category_id: id})}>
                <Label
                  bold={isCurrent}
                  tone={isCurrent ? 'text' : 'muted'}
                  numberOfLines={1}
                  inBar
                  style={styles.name}>
                  {name}
                </Label>
              </Tappable>
            </Fragment>
          );
        })}
      </ScrollView>
    )
  );
});

const styles = StyleSheet.create({
  path: {alignItems: 'center', paddingHorizontal: SIZES.gutter - 4},
  crumb: {alignItems: 'flex-start', paddingHorizontal: 4},
  name: {maxWidth: 200},
});
