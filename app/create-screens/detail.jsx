export { default } from '../../features/create-screens/SectionScreen';
