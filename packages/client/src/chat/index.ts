export * from './chat-machine';
