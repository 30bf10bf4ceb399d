export { default } from '../../../features/navigation/SiteTabs';
