export * from './client.js';
export * from './operator.js';
export * from './server.js';
