export { default } from '../../../features/schedules/SchedulesScreen';
