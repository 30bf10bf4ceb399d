export { default } from '../features/controllers/ControllerFormScreen';
