import {useSheetRef} from 'react-native-actions-sheet';
import NameForm from '../categories/name_form';
import SheetFrame from './sheet_frame';

/** Names a new category under `payload.parentId`, or renames `payload.category`. */
export default function NameSheet({payload}) {
  const sheet = useSheetRef();
  const close = () => sheet.current.hide();
  return (
    <SheetFrame>
      <NameForm {...payload} onDone={close} onCancel={close} />
    </SheetFrame>
  );
}
