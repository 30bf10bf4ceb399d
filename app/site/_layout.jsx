export { default } from '../../features/navigation/SiteNavigator';
