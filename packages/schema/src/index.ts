export * from './api';
export * from './limits';
export * from './records';
export * from './snapshot';
