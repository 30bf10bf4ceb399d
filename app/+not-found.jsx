export { default } from '../components/RedirectToList';
