import {createContext, useContext, useRef} from 'react';

/** `{ref, isShown, onOpen, onClose}` of the sheet around a component. */
export const SheetContext = createContext(null);

/**
 * Lets a sheet take one answer. It stays up until what the answer changes has
 * changed, so nobody taps a row that is about to move or go.
 */
export default function useSheet() {
  const {ref, isShown, onOpen, onClose} = useContext(SheetContext);
  const isAnswered = useRef(false);

  /**
   * Closes with `answer`, or else with what `work()` gives. If that fails, this
   * rejects and the sheet takes another answer.
   */
  async function closeAfter(work, answer) {
    if (isAnswered.current) {
      return;
    }
    isAnswered.current = true;
    try {
      const result = await work?.();
      ref.current?.hide(answer ?? result);
    } catch (error) {
      isAnswered.current = false;
      throw error;
    }
  }

  return {
    isShown,
    closeAfter,
    cancel: () => closeAfter(),
    frameProps: {
      ref,
      onOpen,
      onClose,
      onRequestClose: () => !isAnswered.current,
      onBeforeClose() {
        isAnswered.current = true;
      },
    },
  };
}
