import Notice from './Notice';

/** One notice per `Warning` (see domain/links/linkWarnings.js). The parent spaces them. */
const WarningList = ({warnings}) =>
  warnings.map(({severity, icon, title, message}, index) => (
    <Notice
      key={index}
      tone={severity}
      icon={icon}
      title={title}
      message={message}
    />
  ));

export default WarningList;
