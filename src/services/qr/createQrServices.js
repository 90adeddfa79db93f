import {createLinkService} from '../links/createLinkService';

export const createQrServices = context => ({
  links: createLinkService(context),
});
