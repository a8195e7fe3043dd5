// One module, so that the parser and the key derivation load together when a backup is first made or read.
export { sealBackup } from './passphrase';
export { readBackup } from './readBackup';
export { writeBackup } from './writeBackup';
