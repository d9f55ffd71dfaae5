export * from './geodesy';
export * from './limits';
export * from './models';
export * from './radio';
export * from './requests';
export * from './responses';
export * from './units';
