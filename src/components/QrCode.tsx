import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { fixedColors, radii } from '../libs/theme';

interface QrCodeProps {
  value: string;
  /** The accessible name. */
  label: string;
  /** The side of the symbol, excluding its quiet zone. */
  size?: number;
}

/** A black-on-white QR code with a quiet zone, scannable in both themes. */
export function QrCode({ value, label, size = 180 }: QrCodeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.plate, { padding: Math.round(size / 8) }]}
    >
      <QRCode
        value={value}
        size={size}
        color={fixedColors.black}
        backgroundColor={fixedColors.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'center',
    borderRadius: radii.group,
    backgroundColor: fixedColors.white,
  },
});
