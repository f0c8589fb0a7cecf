export { ImportSheet as default } from '../../features/import/import-sheet';
