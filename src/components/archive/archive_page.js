import {observer} from 'mobx-react-lite';
import {Keyboard, StyleSheet} from 'react-native';
import Archive from '../../stores/Archive';
import Selection from '../../stores/Selection';
import Settings from '../../stores/Settings';
import {formatNumber} from '../../utils/format';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import Page from '../frame/page';
import IconButton from '../header/icon_button';
import {ask, attempt} from '../sheets/ask';

const ORDERS = {new: 'Newest first', old: 'Oldest first', title: 'Title A–Z'};

const chooseOrder = () =>
  ask({
    title: 'Sort by',
    choices: Object.entries(ORDERS).map(([id, label]) => ({
      id,
      label,
      selected: id === Settings.sort,
      testID: `sort-${id}`,
      action: () => attempt('The order was not remembered', Archive.sortBy(id)),
    })),
  });

const SortButton = observer(function SortButton() {
  return (
    <IconButton
      icon="sort"
      label={`Sort: ${ORDERS[Settings.sort]}`}
      testID="sort"
      onPress={chooseOrder}
    />
  );
});

const TextButton = ({label, ...props}) => (
  <Tappable style={styles.button} {...props}>
    <Label inBar style={styles.label}>
      {label}
    </Label>
  </Tappable>
);

function startSelecting() {
  Keyboard.dismiss();
  Archive.setSelecting(true);
}

const toggleAll = () =>
  attempt('The items were not selected', Selection.toggleAll());

/** Archive's page, whose header changes while rows are being selected. */
export default observer(function ArchivePage({bars, children}) {
  const isEmpty = Archive.listing.count === 0;
  const header = Archive.is_selecting
    ? {
        title: `${formatNumber(Selection.ids.size)} selected`,
        left: (
          <TextButton
            label="Cancel"
            testID="selection-cancel"
            onPress={() => Archive.setSelecting(false)}
          />
        ),
        right: (
          <TextButton
            label={Selection.has_all ? 'Select none' : 'Select all'}
            disabled={isEmpty}
            testID="select-all"
            onPress={toggleAll}
          />
        ),
      }
    : {
        title: 'Archive',
        left: (
          <TextButton
            label="Select"
            disabled={isEmpty}
            testID="select"
            onPress={startSelecting}
          />
        ),
        right: <SortButton />,
      };
  return (
    <Page {...header} bars={bars}>
      {children}
    </Page>
  );
});

const styles = StyleSheet.create({
  button: {flexShrink: 1, paddingHorizontal: 8},
  label: {textAlign: 'center'},
});
