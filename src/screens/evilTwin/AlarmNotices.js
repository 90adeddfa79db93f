const AlarmNotices = () => null;

export default AlarmNotices;
