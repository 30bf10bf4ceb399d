export { default } from '../system/device-info';
