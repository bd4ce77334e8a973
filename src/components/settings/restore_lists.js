import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../../utils/format';
import {SIZES} from '../../utils/theme';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';
import SwitchRow from '../forms/switch_row';
import {SheetList} from '../sheets/sheet_scroll';
import {detailOf} from './backup_words';

const HEADINGS = {
  lost: ['Damaged in the backup', 'It lacks all or part of these images'],
  repaired: ['Damaged here', 'These images will be repaired'],
  absent: ['Not here', 'Added as they are'],
  later: ['Changed later in the backup', 'Added as copies, beside yours'],
  earlier: ['Earlier versions', 'Added as copies, beside yours'],
};

/** Each list that is not empty, as `{list, count}` and then its entries. */
function rowsOf(offer) {
  const lists = {...offer, absent: [...offer.absent, ...offer.categories]};
  const [lost, ...others] = Object.keys(HEADINGS);
  // The shortest first, so that a long list hides no switch.
  others.sort((a, b) => lists[a].length - lists[b].length);
  return [lost, ...others]
    .filter(list => lists[list].length > 0)
    .flatMap(list => [{list, count: lists[list].length}, ...lists[list]]);
}

function ListHeading({list, count, value, onChange}) {
  const [name, hint] = HEADINGS[list];
  const label = `${name} (${formatNumber(count)})`;
  return (
    <View style={[styles.heading, {backgroundColor: usePalette().input}]}>
      {value === undefined ? (
        <>
          <Label inBar tone={list === 'lost' ? 'danger' : 'text'}>
            {label}
          </Label>
          <Label inBar size="small" tone="muted">
            {hint}
          </Label>
        </>
      ) : (
        <SwitchRow
          {...{label, hint, value, onChange}}
          testID={`restore-${list}`}
        />
      )}
    </View>
  );
}

function Entry({entry}) {
  const detail = detailOf(entry);
  return (
    <View style={styles.entry} testID="restore-entry">
      <Label numberOfLines={2}>{entry.title}</Label>
      {detail ? (
        <Label size="small" tone="muted">
          {detail}
        </Label>
      ) : null}
    </View>
  );
}

/** What a backup would add, with a switch on each list that is a choice. */
export default function RestoreLists({offer, note, choice, onChoose}) {
  const [rows] = useState(() => rowsOf(offer));
  const borderColor = usePalette().divider;
  const renderItem = ({item}) =>
    item.list ? (
      <ListHeading
        {...item}
        value={choice[item.list]}
        onChange={value => onChoose({[item.list]: value})}
      />
    ) : (
      <Entry entry={item} />
    );

  return (
    <SheetList
      data={rows}
      renderItem={renderItem}
      initialNumToRender={20}
      windowSize={5}
      style={rows.length > 0 && [styles.lists, {borderColor}]}
      ListHeaderComponent={
        note ? <Label style={styles.entry}>{note}</Label> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  lists: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  heading: {marginTop: 8, paddingHorizontal: SIZES.gutter, paddingVertical: 6},
  entry: {paddingHorizontal: SIZES.gutter, paddingVertical: 6},
});
