export { default } from '../../features/system/SystemMenuScreen';
