import {EVENT_GROUPS} from '../../dev/events/index';

/** Triggers the preview panel's event with `label` on `{platform, services}`. */
export const triggerPreviewEvent = (app, label) =>
  Object.values(EVENT_GROUPS)
    .flat()
    .find(event => event.label === label)
    .trigger(app);
