import {usePermissionPrompt} from '../../hooks/usePermissionPrompt';
import {useCommand} from '../../store/useCommand';
import {useSweepConsent} from '../sweep/useSweepConsent';

/**
 * Returns dialog elements to render, and a handler that asks for what the grade
 * needs and runs it. A refusal does not stop the run: it makes the grade partial.
 */
export const useRunGrade = onGraded => {
  const [permissionDialog, ensurePermission] = usePermissionPrompt();
  const [consentDialog, ensureSweepConsent] = useSweepConsent();

  const [runGrade] = useCommand(async ({grades, system}) => {
    const {hasWifi} = await system.getHardware();
    if (hasWifi) {
      await ensurePermission('location');
      await ensureSweepConsent();
    }
    const grade = await grades.runGrade();
    if (grade !== null) {
      onGraded?.();
    }
  });

  const dialogs = (
    <>
      {permissionDialog}
      {consentDialog}
    </>
  );
  return [dialogs, runGrade];
};
