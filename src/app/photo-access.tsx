export { PhotoAccessScreen as default } from '../features/photo-access/photo-access-screen';
