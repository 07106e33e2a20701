export * from './error';
export * from './extraction';
export * from './request';
