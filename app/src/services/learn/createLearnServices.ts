import { ARTICLES, FAQ_ITEMS, type LibraryArticle, type LibraryFaqItem } from '@content/library';
import type { TopicPage } from '@sorrel/api-client';

import { createLibrarySearch, type SearchResults } from '@/domain/learn/librarySearch';
import type { Server } from '@/platform/server';

import {
  createVoiceAnswerService,
  type VoiceAnswerDependencies,
  type VoiceAnswerService,
} from './voiceAnswer.service';

export interface LearnServices {
  voiceAnswers: VoiceAnswerService;
  /** Works offline. The first call builds the index. */
  searchLibrary(query: string): SearchResults<LibraryArticle, LibraryFaqItem>;
  /** Returns each page once, in the order of `codes`. Rejects if the server is unreachable. */
  listTopicPages(codes: readonly string[]): Promise<TopicPage[]>;
}

export function createLearnServices(
  dependencies: VoiceAnswerDependencies & { server: Server },
): LearnServices {
  let search: LearnServices['searchLibrary'] | undefined;

  return {
    voiceAnswers: createVoiceAnswerService(dependencies),

    searchLibrary(query) {
      search ??= createLibrarySearch(ARTICLES, FAQ_ITEMS);
      return search(query);
    },

    async listTopicPages(codes) {
      // The request carries no token, so the server cannot link what is read to an account.
      const api = dependencies.server.createApi(null);
      const responses = await Promise.all(codes.map((code) => api.getTopics(code)));
      const pages = responses.flatMap((response) => response.pages);
      return [...new Map(pages.map((page) => [page.id, page])).values()];
    },
  };
}
