import {observer} from 'mobx-react-lite';
import Archive from '../../stores/Archive';
import Settings from '../../stores/Settings';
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

export default observer(function SortButton() {
  return (
    <IconButton
      icon="sort"
      label={`Sort: ${ORDERS[Settings.sort]}`}
      testID="sort"
      onPress={chooseOrder}
    />
  );
});
