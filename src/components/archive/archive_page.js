import {observer} from 'mobx-react-lite';
import {Keyboard, StyleSheet} from 'react-native';
import Archive from '../../stores/Archive';
import Selection from '../../stores/Selection';
import {formatNumber} from '../../utils/format';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import Page from '../frame/page';
import {attempt} from '../sheets/ask';
import SortButton from './sort_button';

const TextButton = ({label, ...props}) => (
  <Tappable style={styles.button} {...props}>
    <Label bold inBar style={styles.label}>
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
export default observer(function ArchivePage({children}) {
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
  return <Page {...header}>{children}</Page>;
});

const styles = StyleSheet.create({
  button: {flexShrink: 1, paddingHorizontal: 8},
  label: {textAlign: 'center'},
});
