import { HOUR_MS } from '@devotional/domain';
import type { Feature } from '../../context';
import { removeOldBackups } from './backup-folder';
import { operationCommands } from './commands';
import { probeRoutes } from './probes';

export const operations: Feature = {
  routes: probeRoutes,
  commands: operationCommands,
  jobs: [
    {
      name: 'remove old backups',
      everyMs: HOUR_MS,
      run: async ({ settings, now }) => removeOldBackups(settings.BACKUP_DIR, now()),
    },
  ],
};
