import {useEffect} from 'react';
import {registerSheet, SheetProvider} from 'react-native-actions-sheet';
import CategoryPickerSheet from './category_picker_sheet';
import ChoiceSheet from './choice_sheet';
import NameSheet from './name_sheet';
import {forgetSheets} from './present';

registerSheet('choice', ChoiceSheet);
registerSheet('category-picker', CategoryPickerSheet);
registerSheet('name', NameSheet);

/** Shows the sheets above its children. */
export default function SheetHost({children}) {
  useEffect(() => forgetSheets, []);
  return <SheetProvider>{children}</SheetProvider>;
}
