export * from './faces';
export * from './operations';
export * from './records';
export * from './results';
export * from './schemas';
