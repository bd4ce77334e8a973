/** A browser has no share sheet: dropping or pasting files stands for it. */
export default {
  subscribe(take) {
    const receive = event => {
      const {files} = event.dataTransfer ?? event.clipboardData;
      if (files.length > 0) {
        event.preventDefault();
        take([...files]);
      }
    };
    const allowDrop = event => {
      if (event.dataTransfer.types.includes('Files')) {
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
