export { default } from '../../features/points/FindPointScreen';
