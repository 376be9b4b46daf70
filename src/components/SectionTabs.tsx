import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing, useTheme } from '../libs/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined full-width tabs that scroll sideways when their labels overflow. */
export function SectionTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: SectionTabsProps<Value>) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.tabs}>
          {tabs.map(tab => {
            const isSelected = tab.value === value;
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(tab.value)}
                style={styles.tab}
              >
                <Text
                  variant="subheadStrong"
                  color={isSelected ? 'accentText' : 'textSecondary'}
                >
                  {tab.label}
                </Text>
                {isSelected && (
                  <View
                    style={[
                      styles.underline,
                      { backgroundColor: colors.accent },
                    ]}
                  />
                )}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  underline: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 3,
  },
});
