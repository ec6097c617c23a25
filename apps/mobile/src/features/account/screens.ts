export { About } from './about';
export { ChangePassword } from './change-password';
export { DeleteAccount } from './delete-account';
export { EditProfile } from './edit-profile';
export { Privacy, Terms } from './legal';
export { Settings } from './settings';
export { SyncStatus } from './sync-status';
export { TimeZone } from './time-zone';
