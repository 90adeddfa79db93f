import Footnote from '../../components/Footnote';
import Notice from '../../components/Notice';
import {describeError} from '../../domain/system/describeError';

/** Says when the history lacks a read (`saveError`) or its secret (`isRedacted`). */
const StorageNotes = ({saveError, isRedacted}) => (
  <>
    {saveError && (
      <Notice
        role="alert"
        icon="content-save-alert-outline"
        title="Not saved to your history"
        message={describeError(saveError)}
      />
    )}
    {isRedacted && (
      <Footnote icon="eye-off-outline">
        Picket didn’t save the password or key.
      </Footnote>
    )}
  </>
);

export default StorageNotes;
