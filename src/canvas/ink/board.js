'worklet';

export const createBoard = () => null;

export function releaseBoard() {}
