export { default } from '../features/audit-log/ActivityScreen';
