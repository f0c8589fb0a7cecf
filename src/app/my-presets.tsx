export { MyPresetsScreen as default } from '../features/my-presets/my-presets-screen';
