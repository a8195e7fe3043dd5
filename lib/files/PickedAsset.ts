import type { DocumentPickerAsset } from 'expo-document-picker';

/** What the document picker and the camera both answer with. */
export type PickedAsset = Pick<DocumentPickerAsset, 'uri' | 'file'>;
