import * as reportRepository from '../../storage/reports/reportRepository';

/** Keeps each report's row, its file and the file's shared copy in step. */
export const createReportArchive = ({platform, database, onRecordsChanged}) => {
  const {files, system} = platform;
  const reportDirectory = `${files.dataDirectory}/reports`;
  const shareDirectory = `${files.cacheDirectory}/reports`;

  const deleteFiles = async fileName => {
    await files.deletePath(`${shareDirectory}/${fileName}`);
    await files.deletePath(`${reportDirectory}/${fileName}`);
  };

  // The row comes last, so a listed report is never a half-written file.
  const saveReport = async (report, base64) => {
    try {
      await files.writeFile(
        `${reportDirectory}/${report.fileName}`,
        base64,
        'base64',
      );
      await reportRepository.insertReport(database, report);
    } catch (error) {
      await deleteFiles(report.fileName);
      throw error;
    }
    onRecordsChanged(['Report']);
  };

  /** Resolves with the latest `limit` reports, each with `isFileMissing`. */
  const getReports = async limit => {
    const reports = await reportRepository.getRecentReports(database, limit);
    const fileNames = new Set(await files.listFileNames(reportDirectory));
    return reports.map(report => ({
      ...report,
      isFileMissing: !fileNames.has(report.fileName),
    }));
  };

  /** Opens the system's share sheet. Resolves with `{isFileMissing}`. */
  const shareReport = async id => {
    const report = await reportRepository.getReport(database, id);
    if (
      !report ||
      !(await files.hasFile(`${reportDirectory}/${report.fileName}`))
    ) {
      onRecordsChanged(['Report']);
      return {isFileMissing: true};
    }
    // The receiving app may read the copy after the sheet has closed, so it stays.
    const path = `${shareDirectory}/${report.fileName}`;
    await files.copyFile(`${reportDirectory}/${report.fileName}`, path);
    await system.shareFile({path, mimeType: 'application/pdf'});
    return {isFileMissing: false};
  };

  // The files go first: on a full disk, that frees space for the row's deletion.
  const deleteReport = async id => {
    const report = await reportRepository.getReport(database, id);
    if (report) {
      await deleteFiles(report.fileName);
      await reportRepository.deleteReport(database, id);
      onRecordsChanged(['Report']);
    }
  };

  /** Deletes the files without a row, which process death leaves behind. */
  const deleteOrphanedFiles = async () => {
    const listedNames = new Set(
      await reportRepository.getReportFileNames(database),
    );
    const storedNames = [
      ...(await files.listFileNames(reportDirectory)),
      ...(await files.listFileNames(shareDirectory)),
    ];
    for (const fileName of storedNames.filter(name => !listedNames.has(name))) {
      await deleteFiles(fileName);
    }
  };

  return {
    saveReport,
    getReports,
    shareReport,
    deleteReport,
    deleteOrphanedFiles,
  };
};
