import {useDeletion} from '../../hooks/useDeletion';
import {useCommand} from '../../store/useCommand';

const deleteReport = ({reports}, id) => reports.deleteReport(id);

/** Returns `dialogs` to render, and the handlers that share and delete a report by id. */
export const useReportActions = () => {
  const [deletionDialog, confirmDeletion] = useDeletion(
    {
      title: 'Delete this report?',
      message:
        'The PDF is removed from this phone. Copies that you sent stay where they are.',
    },
    deleteReport,
  );
  const [missingFileDialog, confirmRemoval] = useDeletion(
    {
      title: 'This report’s file is gone',
      message:
        'The PDF is no longer on this phone. Remove it from the list, and make a new report for the same period.',
      confirmLabel: 'Remove',
    },
    deleteReport,
  );
  const [shareReport] = useCommand(async ({reports}, id) => {
    const {isFileMissing} = await reports.shareReport(id);
    if (isFileMissing) {
      await confirmRemoval(id);
    }
  });

  const dialogs = (
    <>
      {deletionDialog}
      {missingFileDialog}
    </>
  );
  return {dialogs, shareReport, confirmDeletion};
};
