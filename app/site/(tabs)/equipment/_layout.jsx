export { default } from '../../../../features/navigation/AppStack';
