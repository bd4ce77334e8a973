import {observer} from 'mobx-react-lite';
import {useRef} from 'react';
import {MAX_PASTE_LENGTH} from '../../utils/links';
import CategoryField from '../forms/category_field';
import TextField from '../forms/text_field';

/** The fields of an `ItemDraft`. A new item starts with its first one focused. */
export default observer(function ItemFields({draft}) {
  const title = useRef(null);
  const note = useRef(null);
  const isNew = !draft.item_id;
  const isLink = draft.type === 'link';

  const field = name => ({
    value: draft[name],
    error: draft.errors[name],
    refusal: draft.refusal?.field === name && draft.refusal,
    testID: `field-${name}`,
  });
  const textField = (name, next) => ({
    ...field(name),
    onChangeText: text => draft.change(name, text),
    ...(next && {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => next.current.focus(),
    }),
  });

  return (
    <>
      {isLink && (
        <TextField
          label="URL"
          placeholder="example.org/page"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={isNew}
          // Laying out a whole pasted document would freeze the screen.
          maxLength={Math.max(MAX_PASTE_LENGTH + 1, draft.initial.url.length)}
          onBlur={draft.tidyUrl}
          {...textField('url', title)}
        />
      )}
      <TextField
        ref={title}
        label="Title"
        autoFocus={isNew && !isLink}
        selectTextOnFocus={draft.is_title_suggested}
        {...textField('title', note)}
      />
      <CategoryField
        label="Category"
        {...field('category')}
        onChange={id => draft.change('category', id)}
      />
      <TextField
        ref={note}
        label="Note"
        placeholder="Optional"
        fill="note"
        multiline
        // It grows instead, so the form is what scrolls to the caret.
        scrollEnabled={false}
        {...textField('note')}
      />
    </>
  );
});
