import { writeFileSync } from 'node:fs';

import { LIBRARY_MODULE_PATH, readArticles, renderLibraryModule } from './library/libraryModule';

const articles = readArticles();
writeFileSync(LIBRARY_MODULE_PATH, renderLibraryModule(articles));
console.log(`Wrote ${articles.length} articles to ${LIBRARY_MODULE_PATH}`);
