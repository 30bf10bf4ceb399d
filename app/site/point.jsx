export { default } from '../../features/points/PointDetailScreen';
