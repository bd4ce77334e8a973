import {Keyboard} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {createQueue} from '../../utils/queue';

// The library answers before its native modal is gone, and until it is, iOS
// would put the next sheet or the photo picker on top of it and lose both.
const MODAL_DISMISSAL_MS = 100;

let enqueue = createQueue();

/** Sheets that were unmounted never answer, so nothing may wait behind them. */
export function forgetSheets() {
  enqueue = createQueue();
}

/** Shows a sheet in its turn, and resolves to its answer once it has closed. */
export function present(sheetId, payload) {
  return enqueue(async () => {
    Keyboard.dismiss();
    const answer = await SheetManager.show(sheetId, {payload});
    await new Promise(resolve => setTimeout(resolve, MODAL_DISMISSAL_MS));
    return answer;
  });
}
