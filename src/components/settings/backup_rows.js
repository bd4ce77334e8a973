import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import Backup from '../../stores/Backup';
import MenuRow from '../cells/menu_row';
import usePalette from '../controls/use_palette';
import Field, {Box} from '../forms/field';
import {backUp, restoreBackup} from './backup_actions';
import {describeRestored, describeSaved, describeUnsaved} from './backup_words';

const iconOf = isWhole => (isWhole ? 'check' : 'warning');

/** Each row says what it does, and afterwards what it did. */
export default observer(function BackupRows() {
  const palette = usePalette();
  const {saved, restored} = Backup;
  // A tick that stayed would vouch for items saved since.
  useFocusEffect(useCallback(() => () => Backup.forgetResults(), []));

  return (
    <Field
      label="Backup"
      hint="The file is not encrypted, and goes wherever you put it. Anyone who has it can see your images, links and notes.">
      <Box hasControls aria-live="polite">
        <MenuRow
          icon={saved ? iconOf(!describeUnsaved(saved)) : 'backUp'}
          label="Back up"
          hint={
            saved ? describeSaved(saved) : 'Save everything as one zip file'
          }
          testID="back-up"
          onPress={backUp}
        />
        <MenuRow
          icon={restored ? iconOf(restored.lost.length === 0) : 'restore'}
          label="Restore"
          hint={
            restored
              ? describeRestored(restored)
              : 'Add and repair from a backup file'
          }
          testID="restore"
          style={[styles.second, {borderColor: palette.divider}]}
          onPress={restoreBackup}
        />
      </Box>
    </Field>
  );
});

const styles = StyleSheet.create({
  second: {borderTopWidth: StyleSheet.hairlineWidth},
});
