import {observer} from 'mobx-react-lite';
import {Component, useEffect, useMemo, useRef, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {explain} from '../../utils/problem';
import TapShield, {TouchBlocker, raiseShield} from '../controls/tap_shield';
import BackupSheet from '../settings/backup_sheet';
import {ask} from './ask';
import CategoryPickerSheet from './category_picker_sheet';
import ChoiceSheet from './choice_sheet';
import NameSheet from './name_sheet';
import {currentSheet} from './present';
import {SheetContext} from './sheet';

const SHEETS = {
  backup: BackupSheet,
  choice: ChoiceSheet,
  'category-picker': CategoryPickerSheet,
  name: NameSheet,
};

// iOS drops a modal, without a word, while a system dialog is still up.
const LOST_AFTER_MS = 1000;

function Sheet({request: {sheetId, payload, close}}) {
  const ref = useRef(null);
  const [isShown, setIsShown] = useState(false);
  const [tries, setTries] = useState(0);

  useEffect(() => {
    Keyboard.dismiss();
    ref.current.show();
  }, [tries]);

  useEffect(() => {
    if (isShown) {
      raiseShield();
      return undefined;
    }
    const timer = setTimeout(setTries, LOST_AFTER_MS, tries + 1);
    return () => clearTimeout(timer);
  }, [isShown, tries]);

  const sheet = useMemo(
    () => ({ref, isShown, onOpen: () => setIsShown(true), onClose: close}),
    [isShown, close],
  );
  const Content = SHEETS[sheetId];
  return (
    <SheetContext value={sheet}>
      <Content key={tries} payload={payload} />
    </SheetContext>
  );
}

/** A sheet that cannot be drawn counts as cancelled, and the next says why. */
class GuardedSheet extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError = () => ({hasFailed: true});

  componentDidCatch(error) {
    this.props.request.close();
    ask({title: 'That could not be shown', message: explain(error)});
  }

  render() {
    return !this.state.hasFailed && <Sheet {...this.props} />;
  }
}

/** Lies over the screens, which take no touch between two sheets either. */
export default observer(function SheetHost() {
  const request = currentSheet();
  return request ? (
    <>
      <TouchBlocker style={StyleSheet.absoluteFill} />
      <GuardedSheet key={request.key} request={request} />
    </>
  ) : (
    <TapShield />
  );
});
