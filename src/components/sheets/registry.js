import {registerSheet} from 'react-native-actions-sheet';
import CategoryPickerSheet from './category_picker_sheet';
import ChoiceSheet from './choice_sheet';
import NameSheet from './name_sheet';

registerSheet('choice', ChoiceSheet);
registerSheet('category-picker', CategoryPickerSheet);
registerSheet('name', NameSheet);
