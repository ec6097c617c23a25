import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';

declare module '../../shared/routes' {
  interface Routes {
    EditProfile: undefined;
    TimeZone: undefined;
    ChangePassword: undefined;
    SyncStatus: undefined;
    DeleteAccount: undefined;
    About: undefined;
  }
}

const load = (): Promise<typeof import('./screens')> => import('./screens');

export const account: Feature = {
  screens: {
    Settings: {
      path: 'settings',
      title: 'Settings',
      component: onDemand(async () => (await load()).Settings),
    },
    EditProfile: {
      path: 'settings/profile',
      title: 'Profile',
      component: onDemand(async () => (await load()).EditProfile),
    },
    TimeZone: {
      path: 'settings/time-zone',
      title: 'Time zone',
      component: onDemand(async () => (await load()).TimeZone),
    },
    ChangePassword: {
      path: 'settings/password',
      title: 'Change password',
      component: onDemand(async () => (await load()).ChangePassword),
    },
    SyncStatus: {
      path: 'settings/sync',
      title: 'Sync',
      component: onDemand(async () => (await load()).SyncStatus),
    },
    DeleteAccount: {
      path: 'settings/delete',
      title: 'Delete my account',
      component: onDemand(async () => (await load()).DeleteAccount),
    },
    About: { path: 'about', title: 'About', component: onDemand(async () => (await load()).About) },
    Privacy: {
      path: 'privacy',
      title: 'Privacy',
      stage: 'always',
      component: onDemand(async () => (await load()).Privacy),
    },
    Terms: {
      path: 'terms',
      title: 'Terms',
      stage: 'always',
      component: onDemand(async () => (await load()).Terms),
    },
  },
};
