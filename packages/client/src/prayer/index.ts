export * from './prayers';
export * from './rotation';
