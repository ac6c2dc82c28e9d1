import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Stack from '../../components/Stack';
import { SPACE } from '../../constants/layout';
import palette from '../../constants/palette';
import useIsWide from '../../hooks/useIsWide';
import BrandBand from './BrandBand';
import BrandPanel from './BrandPanel';

/** The frame of the screens outside a business: under the blue band on a phone, beside the brand panel on the desk. */
export default function AuthPage({ title, subtitle, children }) {
  const isWide = useIsWide();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, isWide && styles.widePage]}>
      <StatusBar style={isWide ? 'auto' : 'light'} />
      {isWide ? <BrandPanel /> : <BrandBand />}
      <View role="main" style={styles.main}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={isWide && styles.centered}>
          <SafeAreaView edges={isWide ? ['top', 'bottom'] : ['bottom']} style={styles.column}>
            {title ? (
              <Stack gap={SPACE.xs} style={styles.titles}>
                <AppText variant="title" role="heading" aria-level={2}>
                  {title}
                </AppText>
                <AppText color="secondary">{subtitle}</AppText>
              </Stack>
            ) : null}
            {children}
          </SafeAreaView>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  widePage: { flexDirection: 'row' },
  main: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', gap: SPACE.md, padding: SPACE.lg },
  titles: { padding: SPACE.xs },
});
