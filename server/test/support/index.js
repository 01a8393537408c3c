export * from './client.js';
export * from './image.js';
export * from './operator.js';
export * from './secrets.js';
export * from './server.js';
export * from './waiting.js';
