import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  Header,
  QrScannerView,
  Screen,
  Text,
} from '../../components';
import { radii, spacing, useTheme } from '../../libs/theme';
import type { ScreenProps } from '../../navigation/types';
import { isUndecided } from './deskResult';
import { PrizeCodeSheet } from './PrizeCodeSheet';
import { ResultPanel } from './ResultPanel';
import { UndoButton } from './UndoButton';
import { useDesk } from './useDesk';
import { useHasDeskAccess } from './useHasDeskAccess';

function CheckingPanel() {
  const { t } = useTranslation('matchday');
  const { colors } = useTheme();
  return (
    <View style={[styles.checking, { backgroundColor: colors.surface }]}>
      <ActivityIndicator aria-hidden size="large" color={colors.accentText} />
      <Text variant="heading">{t('desk.checking')}</Text>
    </View>
  );
}

export function FulfilmentScreen({
  route,
  navigation,
}: ScreenProps<'Fulfilment'>) {
  const { t } = useTranslation(['matchday', 'common']);
  const desk = useDesk();
  const hasAccess = useHasDeskAccess(desk.result);
  const [isTyping, setIsTyping] = useState(false);
  // The previous fan's result must not stay on display during a slow check.
  const result = desk.isChecking ? undefined : desk.result;
  const retryCode = result && isUndecided(result) ? result.code : undefined;
  const header = <Header title={t('desk.title')} onClose={navigation.goBack} />;

  if (!hasAccess) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="team"
          title={t('desk.noAccess.title')}
          message={t('desk.noAccess.message')}
          action={{ label: t('common:done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {result?.redemption && result.status !== 'undone' && (
        <UndoButton redemption={result.redemption} onUndone={desk.markUndone} />
      )}
      {retryCode && (
        <Button
          label={t('common:retry')}
          icon="refresh"
          onPress={() => desk.checkCode(retryCode)}
        />
      )}
      <View style={styles.actions}>
        <Button
          label={t('desk.typeCode')}
          icon={result ? undefined : 'keypad-outline'}
          variant="secondary"
          disabled={desk.isChecking}
          onPress={() => setIsTyping(true)}
          style={styles.action}
        />
        {result && (
          <Button
            label={t('desk.next')}
            variant={retryCode ? 'secondary' : 'primary'}
            onPress={desk.clearResult}
            style={styles.action}
          />
        )}
      </View>
    </>
  );

  return (
    <Screen scroll={false} padded={false} header={header} footer={footer}>
      <QrScannerView
        hint={t(result ? 'desk.nextHint' : 'desk.hint')}
        isCompact={desk.isChecking || result !== undefined}
        isPaused={desk.isChecking || isTyping}
        onScan={desk.handleScan}
        style={styles.scanner}
      />
      {desk.isChecking && <CheckingPanel />}
      {result && (
        <ResultPanel result={result} campaignId={route.params?.campaignId} />
      )}
      {isTyping && (
        <PrizeCodeSheet
          initialCode={result?.status === 'unknown' ? result.code : undefined}
          onSubmit={desk.checkCode}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanner: { marginHorizontal: spacing.sm, borderRadius: radii.sheet },
  checking: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    margin: spacing.sm,
    marginBottom: 0,
    borderRadius: radii.sheet,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.md },
});
