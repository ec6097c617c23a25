export type * from '../../../server/src/features/editor/contract';
