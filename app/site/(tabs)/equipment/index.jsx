export { default } from '../../../../features/views/ViewHostScreen';
