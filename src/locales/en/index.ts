export { common } from './common';
export { errors } from './errors';
export { importMessages as import } from './import';
export { library } from './library';
export { settings } from './settings';
