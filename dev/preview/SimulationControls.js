const REQUEST_LABELS = {
  copyText: 'Copied',
  shareText: 'Share sheet',
  shareFile: 'Share sheet',
  openUrl: 'Opened link',
  openSettingsPage: 'Opened settings',
};

const NotificationShade = ({notifications}) => {
  const displayedNotifications = notifications.simulator.getDisplayed();
  if (displayedNotifications.length === 0) {
    return <p>None.</p>;
  }
  return displayedNotifications.map(({id, title, body, isAudible}) => (
    <button
      key={id}
      className="notification"
      onClick={() => notifications.simulator.tapNotification(id)}>
      <strong>{title}</strong> {body}{' '}
      <em>{isAudible ? 'With sound' : 'Silent'}</em>
    </button>
  ));
};

const SharedFileLink = ({files, path, mimeType}) => {
  const fileName = path.split('/').at(-1);
  const file = files.simulator.getFiles()[path];
  if (!file) {
    return fileName;
  }
  const data =
    file.encoding === 'base64'
      ? `;base64,${file.content}`
      : `,${encodeURIComponent(file.content)}`;
  return (
    <a download={fileName} href={`data:${mimeType}${data}`}>
      {fileName}
    </a>
  );
};

const LastSystemRequest = ({platform}) => {
  const request = platform.system.simulator.getRequests().at(-1);
  return (
    request && (
      <p className="request">
        <strong>{REQUEST_LABELS[request.type]}: </strong>
        {request.type === 'shareFile' ? (
          <SharedFileLink files={platform.files} {...request.value} />
        ) : (
          request.value
        )}
      </p>
    )
  );
};

const SimulationControls = ({simulation}) => {
  const reinstallApp = async () => {
    await simulation.persistence.deleteDisk();
    window.location.reload();
  };

  return (
    <>
      <h2>System notifications</h2>
      <NotificationShade notifications={simulation.platform.notifications} />
      <LastSystemRequest platform={simulation.platform} />
      <h2>Events</h2>
      {Object.entries(simulation.eventGroups).map(
        ([heading, events], index) => (
          <details key={heading} open={index === 0}>
            <summary>{heading}</summary>
            <div className="choices">
              {events.map(({label, trigger}) => (
                <button key={label} onClick={() => trigger(simulation)}>
                  {label}
                </button>
              ))}
            </div>
          </details>
        ),
      )}
      <h2>Data</h2>
      <div className="choices">
        <button onClick={reinstallApp}>Reinstall the app</button>
      </div>
    </>
  );
};

export default SimulationControls;
