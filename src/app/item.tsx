export { ItemEditorPage as default } from '../pages/item-editor/ItemEditorPage';
