/* global jest */

// Only native modules, which Jest cannot load, are mocked. The app's services are handed in.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@legendapp/list/react-native', () => {
  const { createElement, useImperativeHandle } = require('react');
  const { FlatList } = require('react-native');
  function LegendList({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ getState: () => ({ scroll: 0 }), scrollIndexIntoView() {} }));
    return createElement.call(null, FlatList, props);
  }
  return { LegendList };
});

// expo-crypto runs its browser implementation.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => require('expo-crypto/build/aes/ExpoCryptoAES.web'));
jest.mock('expo-crypto/build/ExpoCrypto', () => require('expo-crypto/build/ExpoCrypto.web'));
