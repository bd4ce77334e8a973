import {observer} from 'mobx-react-lite';
import Label from '../../components/controls/label';
import CategoryField from '../../components/forms/category_field';
import Field, {Box} from '../../components/forms/field';
import FormScroll from '../../components/forms/form_scroll';
import Page from '../../components/frame/page';
import BackupRows from '../../components/settings/backup_rows';
import QualityStepper from '../../components/settings/quality_stepper';
import StorageUsed from '../../components/settings/storage_used';
import {attempt} from '../../components/sheets/ask';
import Settings from '../../stores/Settings';

const change = values =>
  attempt('The setting was not remembered', Settings.change(values));

export default observer(function SettingsTab() {
  return (
    <Page title="Settings">
      <FormScroll>
        <QualityStepper onChange={webpQuality => change({webpQuality})} />
        <CategoryField
          label="Default category"
          noneLabel="None"
          value={Settings.defaultCategoryId}
          testID="default-category"
          onChange={defaultCategoryId => change({defaultCategoryId})}
        />
        <StorageUsed />
        <BackupRows />
        <Field label="Privacy">
          <Box testID="privacy">
            <Label bold>Everything stays on this device</Label>
            <Label>
              The app sends and collects nothing. Items leave only when you
              share or back up. With no backup, uninstalling the app or losing
              the phone loses them.
            </Label>
          </Box>
        </Field>
      </FormScroll>
    </Page>
  );
});
