export { common } from './en/common';
export { device } from './en/device';
export { entry } from './en/entry';
