import Organiser from '../../stores/Organiser';
import NameForm from '../categories/name_form';
import SheetFrame from './sheet_frame';
import useSheet from './use_sheet';

/** Names a new category under `parentId`, or renames `category`. */
export default function NameSheet({payload: {category, parentId, onPlaced}}) {
  const sheet = useSheet();
  const store = name =>
    category
      ? Organiser.rename(category.id, name)
      : Organiser.create(name, parentId).then(({id}) => onPlaced(id));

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
