module.exports = {
  dependencies: {
    // On iOS, ios/ShareExtension does this job: see docs/phone.md.
    'react-native-share-menu': {platforms: {ios: null}},
  },
};
