import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { Redemption } from '../../api/types';
import {
  Card,
  IconButton,
  PrizeSummary,
  QrCode,
  Text,
  useCopyText,
} from '../../components';
import { formatCode } from '../../libs/format';
import { radii, spacing, useTheme } from '../../libs/theme';
import { Stamp } from './Stamp';

const NOTCH_SIZE = 24;

function Perforation() {
  const { colors } = useTheme();
  const notchStyle = [styles.notch, { backgroundColor: colors.background }];
  return (
    <View style={styles.perforation}>
      <View style={notchStyle} />
      <View style={styles.line}>
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.inputBorder}
            strokeWidth={1.5}
            strokeDasharray="6 5"
          />
        </Svg>
      </View>
      <View style={notchStyle} />
    </View>
  );
}

interface TicketCardProps {
  redemption: Redemption;
  status: Redemption['status'];
}

/** The notched ticket. A used or expired code is faded and stamped. */
export function TicketCard({ redemption, status }: TicketCardProps) {
  const { code } = redemption;
  const { t } = useTranslation('prizes');
  const copyText = useCopyText();
  const isPending = status === 'pending';

  return (
    <Card padded={false}>
      <View style={styles.summary}>
        <PrizeSummary
          prize={redemption}
          subtitle={redemption.campaignName}
          status={status}
        />
      </View>
      <Perforation />
      <View style={styles.stub}>
        <View>
          <View style={!isPending && styles.faded}>
            <QrCode value={code} label={t('ticket.qrCode')} />
          </View>
          {!isPending && <Stamp status={status} />}
        </View>
        <View style={styles.codeRow}>
          <Text
            variant="title"
            color={isPending ? 'accentText' : 'textSecondary'}
            tabular
            maxFontSizeMultiplier={1.2}
            style={[styles.code, !isPending && styles.struck]}
          >
            {formatCode(code)}
          </Text>
          {isPending && (
            <IconButton
              icon="copy-outline"
              label={t('ticket.copyCode')}
              color="textSecondary"
              onPress={() => copyText(code, t('ticket.codeCopied'))}
            />
          )}
        </View>
        <Text variant="footnote" color="textSecondary" align="center">
          {t(isPending ? 'ticket.instruction' : `ticket.${status}`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, paddingBottom: spacing.sm },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radii.full },
  line: { flex: 1 },
  stub: {
    alignItems: 'center',
    padding: spacing.lg,
    paddingBottom: spacing.xl,
  },
  faded: { opacity: 0.15 },
  codeRow: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
  },
  code: { letterSpacing: 2 },
  struck: { textDecorationLine: 'line-through' },
});
