export { InventoryEditorScreen as default } from '../../../features/medications/inventory-editor-screen.tsx';
