export { VehicleEditorPage as default } from '../pages/vehicle-editor/VehicleEditorPage';
