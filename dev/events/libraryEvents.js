import {ARTICLE_SOURCE_URL} from '../fakes/library/sampleUpdates';

export const LIBRARY_EVENTS = [
  {
    label: 'Set the article source',
    trigger: ({services}) =>
      services.settings.updateSettings({articleSourceUrl: ARTICLE_SOURCE_URL}),
  },
  {
    label: 'Fail article updates',
    trigger: ({platform}) =>
      platform.articleSource.simulator.setFault('server_error'),
  },
  {
    label: 'Serve article updates again',
    trigger: ({platform}) => platform.articleSource.simulator.setFault(null),
  },
];
