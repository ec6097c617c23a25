export * from './active-days';
