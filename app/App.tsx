import '@/global.css';

import { View } from 'react-native';

export function App() {
  return <View className="flex-1 bg-accent-tint" />;
}
