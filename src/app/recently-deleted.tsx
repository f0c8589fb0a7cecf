export { RecentlyDeletedScreen as default } from '../features/my-presets/recently-deleted-screen';
