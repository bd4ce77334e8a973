import {observable, runInAction} from 'mobx';
import {raiseShield} from '../controls/tap_shield';

// The library answers before its native modal is gone, and until it is, iOS
// would put the next sheet or the photo picker on top of it and lose both.
const MODAL_DISMISSAL_MS = 100;

const requests = observable.array([], {deep: false});
let requestCount = 0;

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/** The sheet whose turn it is, as `{key, sheetId, payload, close}`. Observable. */
export const currentSheet = () => (requests.length > 0 ? requests[0] : null);

/** Shows a sheet in its turn, and resolves to its answer once it has closed. */
export async function present(sheetId, payload) {
  const answer = await new Promise(close => {
    const request = {key: requestCount++, sheetId, payload, close};
    runInAction(() => requests.push(request));
  });
  await pause(MODAL_DISMISSAL_MS);
  // The caller goes on first, so no gap opens before what its answer leads to.
  pause(0).then(() => {
    raiseShield();
    runInAction(() => requests.shift());
  });
  return answer;
}
