import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {copyFailed, photoAccessDenied} from '../../utils/import_problems';
import Originals from './Originals';

export default {
  /** The chosen image as an original, or null when the user cancels. */
  async pickImage() {
    const {didCancel, errorCode, assets} = await launchImageLibrary({
      mediaType: 'photo',
      // iOS turns RAW into JPEG for us. Android would only re-encode HEIC, lossily.
      assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
    });
    if (errorCode) {
      throw errorCode === 'permission' ? photoAccessDenied() : copyFailed();
    }
    return didCancel ? null : Originals.hold(assets[0].uri);
  },
};
