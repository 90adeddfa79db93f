import {describeError} from '../domain/system/describeError';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';
import ScrollContent from './ScrollContent';

/**
 * Renders `children(data)` for an RTK Query result, or its loading or error
 * state. With `missingTitle`, a null result is shown as a deleted record.
 */
const QueryView = ({query, missingTitle, children}) => {
  if (query.isError) {
    return (
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          tone="medium"
          title="Couldn’t load this"
          message={describeError(query.error)}
          actionLabel="Try again"
          onAction={query.refetch}
        />
      </ScrollContent>
    );
  }
  if (query.data === undefined) {
    return <LoadingState />;
  }
  if (query.data === null && missingTitle) {
    return (
      <ScrollContent>
        <EmptyState
          icon="delete-empty-outline"
          tone="neutral"
          title={missingTitle}
          message="It is no longer stored on this phone."
        />
      </ScrollContent>
    );
  }
  return children(query.data);
};

export default QueryView;
