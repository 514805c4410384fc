export { FoldersPage as default } from '../../pages/folders/FoldersPage';
