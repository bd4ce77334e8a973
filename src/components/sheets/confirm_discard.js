import {ask} from './ask';

/** Resolves to whether the user gives up what `message` describes. */
export const confirmDiscard = message =>
  ask({
    title: 'Discard changes?',
    message,
    choices: [
      {id: 'discard', label: 'Discard', kind: 'danger', testID: 'discard'},
    ],
    cancelLabel: 'Keep editing',
  }).then(Boolean);
