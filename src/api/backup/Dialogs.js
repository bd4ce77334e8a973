import {
  errorCodes,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import {Problem} from '../../utils/problem';
import {uriOf} from '../disk/Disk';

// iOS may answer while its dialog is still sliding away. A sheet that closed
// under it then would stay on the screen for good.
const DISMISSAL_MS = 500;

// The second is another tap while a slow dialog is still opening.
const UNANSWERED = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

/** The dialog's one answer, or null if the user backs out. */
async function answerOf(dialog, failure) {
  try {
    const [answer] = await dialog;
    // Android also reports a name or size that it could not look up.
    if (answer.error && !/file metadata/.test(answer.error)) {
      throw new Error(answer.error);
    }
    return answer;
  } catch (cause) {
    if (UNANSWERED.includes(cause.code)) {
      return null;
    }
    throw /ENOSPC/.test(cause.message)
      ? new Problem('no-space', 'Not enough space in the chosen place.')
      : new Problem('storage', `${failure}: ${cause.message}`, {cause});
  }
}

/** The system's dialogs for files. Neither needs a permission. */
export default {
  /**
   * Any type, since a messenger or a cloud drive may relabel a zip. With
   * 'open', iOS lends the file where it lies and makes no copy.
   */
  pickFile: () =>
    answerOf(pick({mode: 'open'}), 'The file could not be opened'),

  releaseFile: ({uri}) => releaseSecureAccess([uri]),

  /** Resolves to whether the zip was saved. */
  async saveZip(path, fileName) {
    const saving = saveDocuments({
      sourceUris: [uriOf(path)],
      mimeType: 'application/zip',
      fileName,
      copy: true,
    });
    const saved = await answerOf(saving, 'The file could not be saved').finally(
      () => new Promise(resolve => setTimeout(resolve, DISMISSAL_MS)),
    );
    return saved !== null;
  },
};
