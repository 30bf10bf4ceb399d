export { default } from '../../../features/trends/TrendsScreen';
