export { default } from '../system/network';
