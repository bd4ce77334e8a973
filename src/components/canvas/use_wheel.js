/** A phone has no wheel. */
export default function useWheel() {}
