export { hashPassword } from './passwords.js';
export { addUser, passwordLinkFor } from './users.js';
