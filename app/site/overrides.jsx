export { default } from '../../features/overrides/OverridesScreen';
