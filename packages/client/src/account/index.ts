export * from './export-document';
export * from './export';
export * from './unsent';
