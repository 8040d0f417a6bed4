export { defineCallable } from './defineCallable.js';
export { getUserRef, readUser } from './documents.js';
export { BackendError, catchErrorCodes } from './errors.js';
export { createKeyedHash } from './hash.js';
export { createThrottle } from './throttle.js';
