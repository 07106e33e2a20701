export * from './error';
export * from './extraction';
export * from './foldText';
export * from './imagePlans';
export * from './mergeExtractions';
export * from './request';
