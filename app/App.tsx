import '@/global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Toast } from '@/components/ui/Toast';
import { ServicesContext, StoresContext } from '@/context/app';
import type { Services } from '@/lib/services';
import { createStores, startStores } from '@/store/stores';

import { Appearance } from './Appearance';
import { Stages } from './Stages';

const { fill } = StyleSheet.create({ fill: { flex: 1 } });

export function App({ services }: { services: Services }) {
  const [stores] = useState(() => createStores(services));
  const [fontsLoaded, fontError] = useFonts({
    DMSans_600SemiBold,
    DMSans_700Bold,
    Poppins_400Regular,
    Poppins_500Medium,
    ...Ionicons.font,
  });

  useEffect(() => {
    void startStores(stores);
    return services.keyboard.listen(stores.layers.getState().press);
  }, [services, stores]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <SafeAreaProvider>
          <Appearance>
            <View className="flex-1 bg-canvas">
              <KeyboardAvoidingView behavior="padding" style={fill}>
                <SafeAreaView style={fill}>{(fontsLoaded || fontError) && <Stages />}</SafeAreaView>
              </KeyboardAvoidingView>
              <Toast />
            </View>
          </Appearance>
        </SafeAreaProvider>
      </StoresContext>
    </ServicesContext>
  );
}
