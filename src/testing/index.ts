export * from './fakeDependencies';
export * from './mockApi';
export * from './render';
