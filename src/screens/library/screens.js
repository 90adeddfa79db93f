import ArticleScreen from './ArticleScreen';
import LibraryScreen from './LibraryScreen';

export const LIBRARY_SCREENS = {Article: ArticleScreen, Library: LibraryScreen};
