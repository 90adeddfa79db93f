import {createArticleSource} from '../../sources/createArticleSource';
import {sendRequest} from '../../sources/sendRequest';

export const createLibraryAdapters = () => ({
  articleSource: createArticleSource(sendRequest),
});
