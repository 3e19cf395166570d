export { common } from './common';
export { deleted } from './deleted';
export { detail } from './detail';
export { errors } from './errors';
export { importMessages as import } from './import';
export { inbox } from './inbox';
export { library } from './library';
export { settings } from './settings';
export { tags } from './tags';
