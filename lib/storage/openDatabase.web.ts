// A browser has no keystore, and a key that lay beside the data would protect nothing.
export { createAsyncStorage as openDatabase } from '@react-native-async-storage/async-storage';
