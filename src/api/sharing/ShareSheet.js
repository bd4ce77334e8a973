import Share from 'react-native-share';
import {uriOf} from '../disk/Disk';

function optionsFor({files, type, url}) {
  if (url) {
    // As text, since iOS fetches a preview of what it is given as an address.
    return {message: url};
  }
  const urls = files.map(uriOf);
  // For `urls`, Android offers only the apps that take several files.
  return urls.length > 1 ? {urls, type} : {url: urls[0], type};
}

export default {
  /** On Android this may never settle. */
  open: contents =>
    Share.open({...optionsFor(contents), failOnCancel: false}).catch(error => {
      // All that iOS says when the chosen app was cancelled, or told of its own failure.
      if (error.message !== 'activityError') {
        throw error;
      }
    }),
};
