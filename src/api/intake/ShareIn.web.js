import {sourceOf} from './Picker.web';

const isInField = ({target}) => target.matches?.('input, textarea');

function sourcesOf(event) {
  const data = event.dataTransfer ?? event.clipboardData;
  const words = data.getData('text/plain');
  if (data.files.length > 0) {
    return [...data.files].map(file => ({...sourceOf(file), note: words}));
  }
  const text = words || data.getData('url');
  return text && !isInField(event) ? [{share: {text}}] : [];
}

/** A browser has no share sheet: a drop or a paste stands for it. */
export default {
  subscribe(take) {
    const receive = event => {
      const sources = sourcesOf(event);
      if (sources.length > 0) {
        event.preventDefault();
        take(sources);
      }
    };
    const allowDrop = event => {
      if (event.dataTransfer.types.includes('Files') || !isInField(event)) {
        event.preventDefault();
      }
    };

    const listening = new AbortController();
    const options = {signal: listening.signal};
    window.addEventListener('dragover', allowDrop, options);
    window.addEventListener('drop', receive, options);
    window.addEventListener('paste', receive, options);
    return () => listening.abort();
  },
};
