import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {photoAccessDenied} from '../../utils/import_problems';
import {pathAt} from '../disk/Disk';

const NO_LIMIT = 0;

// A copy that failed is handed over like any other, but has no size.
const sourceOf = ({uri, fileSize, errorMessage}) => ({
  load: () =>
    fileSize ? pathAt(uri) : Promise.reject(new Error(errorMessage)),
});

export default {
  async choose() {
    const answer = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: NO_LIMIT,
      // iOS turns RAW into JPEG for us. Android would only re-encode HEIC, lossily.
      assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
    });
    if (answer.errorCode === 'permission') {
      throw photoAccessDenied();
    }
    return answer.didCancel ? [] : (answer.assets ?? [answer]).map(sourceOf);
  },
};
