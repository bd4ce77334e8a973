'worklet';

export const drawSlices = () => {};
