import { ArticleScreen } from './Article.screen';
import { FaqScreen } from './Faq.screen';
import { LearnCategoryScreen } from './LearnCategory.screen';
import { TopicPageScreen } from './TopicPage.screen';

export const LEARN_ROUTES = {
  Article: ArticleScreen,
  Faq: FaqScreen,
  LearnCategory: LearnCategoryScreen,
  TopicPage: TopicPageScreen,
};
