import {useDeletion} from '../../hooks/useDeletion';

/** Returns a dialog element to render, and a handler that takes a session's id. */
export const useSessionDeletion = onDeleted =>
  useDeletion(
    {
      title: 'Delete this session?',
      message:
        'Its connections are deleted for good. Its destinations stay in your baseline until you reset that under Past sessions.',
    },
    async ({traffic}, sessionId) => {
      await traffic.deleteSession(sessionId);
      onDeleted?.();
    },
  );
