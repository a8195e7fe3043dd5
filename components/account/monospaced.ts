import { Platform } from 'react-native';

/** For what is copied by hand: the groups line up, and every code is equally wide. */
export const monospaced = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };
