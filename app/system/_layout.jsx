export { default } from '../../features/navigation/SystemNavigator';
