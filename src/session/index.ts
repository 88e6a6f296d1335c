export * from './activeMembership';
export * from './preferences';
export * from './store';
