export { default } from '../../features/create-screens/CreateScreensScreen';
