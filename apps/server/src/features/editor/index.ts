import type { Feature } from '../../context';
import { roleCommands } from './role';
import { editorRoutes } from './routes';
import { spreadsheetCommands } from './spreadsheets/commands';
import { migrations } from './tables';

export const editor: Feature = {
  migrations,
  routes: editorRoutes,
  commands(cli) {
    roleCommands(cli);
    spreadsheetCommands(cli);
  },
};
