export const RESULT_DELETION = {
  title: 'Delete this result?',
  message: 'This can’t be undone. Your findings stay.',
};
