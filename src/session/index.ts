export * from './activeMembership';
export * from './crashReporting';
export * from './lock';
export * from './preferences';
export * from './store';
