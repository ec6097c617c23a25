export * from './paths';
export * from './study';
