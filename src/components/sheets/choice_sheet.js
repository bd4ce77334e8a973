import {StyleSheet, View} from 'react-native';
import {useSheetRef} from 'react-native-actions-sheet';
import {SIZES} from '../../utils/theme';
import MenuRow from '../cells/menu_row';
import Button from '../controls/button';
import SheetFrame from './sheet_frame';
import SheetHeading from './sheet_heading';
import {SheetScroll} from './sheet_scroll';

const isMenuRow = ({icon, selected}) => icon || selected !== undefined;

export default function ChoiceSheet({payload}) {
  const {title, message, choices = [], cancelLabel} = payload;
  const sheet = useSheetRef();
  const answerWith = id => () => sheet.current.hide(id);
  return (
    <SheetFrame>
      <SheetScroll>
        <SheetHeading title={title} message={message} />
        {choices.filter(isMenuRow).map(({id, ...choice}) => (
          <MenuRow key={id} {...choice} onPress={answerWith(id)} />
        ))}
        <View style={styles.buttons}>
          {choices
            .filter(choice => !isMenuRow(choice))
            .map(({id, kind = 'plain', ...choice}) => (
              <Button
                key={id}
                kind={kind}
                {...choice}
                onPress={answerWith(id)}
              />
            ))}
          <Button
            kind="plain"
            label={cancelLabel ?? (choices.length > 0 ? 'Cancel' : 'OK')}
            testID="sheet-cancel"
            onPress={answerWith(undefined)}
          />
        </View>
      </SheetScroll>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({buttons: {gap: 8, padding: SIZES.gutter}});
