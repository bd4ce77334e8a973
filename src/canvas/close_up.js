'worklet';

export const sharpenPhoto = () => {};

export const releaseCloseUp = () => {};
