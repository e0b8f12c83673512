export * from './drawing';
export * from './landIndex';
export * from './names';
export * from './steps';
export * from './verdict';
