export * from './catalogueFixture';
export * from './fakeDependencies';
export * from './mockApi';
export * from './render';
export * from './quoteFixture';
export * from './orderFixture';
export * from './pressButton';
