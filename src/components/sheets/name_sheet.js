import Organiser from '../../stores/Organiser';
import NameForm from '../categories/name_form';
import SheetFrame from './sheet_frame';
import useSheet from './use_sheet';

/** Renames `category`, or else creates one under `parentId` and answers with it. */
export default function NameSheet({payload: {category, parentId}}) {
  const sheet = useSheet();
  const store = name =>
    category
      ? Organiser.rename(category.id, name)
      : Organiser.create(name, parentId);

  return (
    <SheetFrame {...sheet.frameProps}>
      <NameForm
        category={category}
        parentId={parentId}
        onSubmit={name => sheet.closeAfter(() => store(name))}
        onCancel={sheet.cancel}
      />
    </SheetFrame>
  );
}
