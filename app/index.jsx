export { default } from '../features/controllers/ControllerListScreen';
