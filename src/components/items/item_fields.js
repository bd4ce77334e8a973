import {observer} from 'mobx-react-lite';
import {useRef} from 'react';
import Categories from '../../stores/Categories';
import {MAX_PASTE_LENGTH} from '../../utils/links';
import CategoryField from '../forms/category_field';
import TextField from '../forms/text_field';

/** An edit's fields. The keyboard waits for a tap, unless typing is all there is to do. */
export default observer(function ItemFields({edit}) {
  const {draft} = edit;
  const title = useRef(null);
  const note = useRef(null);
  const isLink = draft.type === 'link';

  // What is being saved is frozen, so a later change would be shown and lost.
  const change = (name, value) =>
    edit.state === 'open' && draft.change(name, value);
  const field = name => ({
    value: draft[name],
    error: draft.errors[name],
    refusal: draft.refusal?.field === name && draft.refusal,
    testID: `field-${name}`,
  });
  const textField = (name, next) => ({
    ...field(name),
    onChangeText: text => change(name, text),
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
          autoFocus={!draft.item_id && !draft.url}
          // Laying out a whole pasted document would freeze the screen.
          maxLength={Math.max(MAX_PASTE_LENGTH + 1, draft.initial.url.length)}
          // A field of one line would turn a paste's line breaks into spaces.
          multiline
          blurOnSubmit
          onBlur={draft.tidyUrl}
          {...textField('url', title)}
        />
      )}
      <TextField
        ref={title}
        label="Title"
        selectTextOnFocus={draft.is_title_suggested}
        {...textField('title', note)}
      />
      <CategoryField
        label="Category"
        {...field('category')}
        // With none chosen, Save opens the picker instead.
        error={draft.category && draft.errors.category}
        offeredIds={Categories.recentBesides(draft.category)}
        onChange={id => change('category', id)}
      />
      <TextField
        ref={note}
        label="Note"
        placeholder="Optional"
        fill="note"
        autoFocus={edit.focus === 'note'}
        multiline
        // It grows instead, so the form is what scrolls to the caret.
        scrollEnabled={false}
        {...textField('note')}
      />
    </>
  );
});
