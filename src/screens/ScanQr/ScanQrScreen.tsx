import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Header,
  QrScannerView,
  Screen,
} from '../../components';
import { radii, spacing } from '../../libs/theme';
import type { ScreenProps } from '../../navigation/types';
import { CodeEntrySheet } from './CodeEntrySheet';
import { useOpenCode } from './useOpenCode';

const FAILURE_DISPLAY_MS = 6000;

export function ScanQrScreen({ navigation }: ScreenProps<'ScanQr'>) {
  const { t } = useTranslation('scan');
  const { openCode, isOpening, failureMessage, clearFailure } = useOpenCode();
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    if (failureMessage) {
      const timer = setTimeout(clearFailure, FAILURE_DISPLAY_MS);
      return () => clearTimeout(timer);
    }
  }, [failureMessage, clearFailure]);

  return (
    <Screen
      scroll={false}
      padded={false}
      header={<Header title={t('title')} onClose={navigation.goBack} />}
      footer={
        <Button
          label={t('enterCode')}
          icon="keypad-outline"
          variant="secondary"
          onPress={() => {
            clearFailure();
            setIsTyping(true);
          }}
        />
      }
    >
      <QrScannerView
        hint={t(isOpening ? 'opening' : 'hint')}
        isPaused={isOpening || isTyping}
        onScan={openCode}
        style={styles.scanner}
      >
        {failureMessage ? (
          <Banner
            floating
            tone="danger"
            message={failureMessage}
            style={styles.failure}
          />
        ) : null}
      </QrScannerView>
      <CodeEntrySheet visible={isTyping} onClose={() => setIsTyping(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanner: { marginHorizontal: spacing.sm, borderRadius: radii.sheet },
  failure: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
  },
});
