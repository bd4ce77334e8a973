import {trigger} from 'react-native-haptic-feedback';

export default {tap: () => trigger('impactLight')};
