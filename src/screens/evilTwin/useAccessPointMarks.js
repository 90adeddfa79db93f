export const useAccessPointMarks = () => () => null;
