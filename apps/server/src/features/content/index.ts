import type { Feature } from '../../context';
import { contentRoutes } from './routes';
import { createContentStore, type ContentStore } from './store';
import { migrations } from './tables';

declare module '../../context' {
  interface Context {
    content: ContentStore;
  }
}

export const content: Feature = {
  migrations,
  async provide({ db }) {
    const store = createContentStore(db);
    await store.shipLibrary();
    return { content: store };
  },
  routes: contentRoutes,
};
