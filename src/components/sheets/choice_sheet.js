import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import MenuRow from '../cells/menu_row';
import Button from '../controls/button';
import {SheetFrame, SheetHeading, useSheet} from './sheet';
import {SheetScroll} from './sheet_scroll';

const isMenuRow = ({icon, selected}) => icon || selected !== undefined;

export default function ChoiceSheet({payload}) {
  const {title, message, choices = [], cancelLabel, cancelFirst} = payload;
  const sheet = useSheet();
  const [busyId, setBusyId] = useState(null);
  const take = (id, action) =>
    sheet.closeAfter(() => {
      setBusyId(action && id);
      return action?.();
    }, id);

  return (
    <SheetFrame {...sheet.frameProps}>
      <SheetScroll>
        <SheetHeading title={title} message={message} />
        {choices.filter(isMenuRow).map(({id, action, ...choice}) => (
          <MenuRow key={id} {...choice} onPress={() => take(id, action)} />
        ))}
        <View style={[styles.buttons, cancelFirst && styles.reversed]}>
          {choices
            .filter(choice => !isMenuRow(choice))
            .map(({id, action, kind = 'plain', ...choice}) => (
              <Button
                key={id}
                kind={kind}
                {...choice}
                busy={id === busyId}
                onPress={() => take(id, action)}
              />
            ))}
          <Button
            kind="plain"
            label={cancelLabel ?? (choices.length > 0 ? 'Cancel' : 'OK')}
            disabled={Boolean(busyId)}
            testID="sheet-cancel"
            onPress={sheet.cancel}
          />
        </View>
      </SheetScroll>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: 8, padding: SIZES.gutter},
  reversed: {flexDirection: 'column-reverse'},
});
