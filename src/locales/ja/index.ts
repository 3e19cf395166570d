export { common } from './common';
export { errors } from './errors';
export { library } from './library';
export { settings } from './settings';
