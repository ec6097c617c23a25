import { libraryHash, loadLibrary } from '@devotional/content/library';
import type { Feature } from '../../context';
import { checkCommand } from './check-command';
import { contentRoutes } from './routes';
import { shipLibrary } from './ship-library';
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
    await shipLibrary(db, libraryHash, loadLibrary);
    return { content: createContentStore(db) };
  },
  routes: contentRoutes,
  commands: checkCommand,
};
