export { buildWeb as default } from '../../../dev/drive/web-build';
