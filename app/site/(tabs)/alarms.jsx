export { default } from '../../../features/alarms/AlarmsScreen';
