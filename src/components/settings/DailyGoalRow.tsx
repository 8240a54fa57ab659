import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/design';
import { MAX_DAILY_GOAL, MIN_DAILY_GOAL } from '@/constants/limits';
import { usePreferences } from '@/hooks/usePreferences';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { useWrite } from '@/hooks/useWrite';
import { updateSettings } from '@/services/settings';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { useInterfaceFont } from '../textStyles';

const DAILY_GOALS = Array.from(
  { length: MAX_DAILY_GOAL - MIN_DAILY_GOAL + 1 },
  (_, index) => MIN_DAILY_GOAL + index,
);

export function DailyGoalRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const font = useInterfaceFont('question');
  const runWrite = useWrite();
  const { dailyGoal } = usePreferences().settings;
  const [isOpen, setIsOpen] = useState(false);
  // The iOS wheel springs back unless its value follows at once, so the goal is stored on closing.
  const [selectedGoal, setSelectedGoal] = useState(dailyGoal);
  const title = t('editions.goal.title');

  function openSheet(): void {
    setSelectedGoal(dailyGoal);
    setIsOpen(true);
  }

  function saveAndClose(): void {
    setIsOpen(false);
    if (selectedGoal === dailyGoal) return;
    void runWrite((services) => updateSettings(services, { dailyGoal: selectedGoal }));
  }

  return (
    <>
      <Row
        icon="target"
        title={title}
        subtitle={t('editions.goal.chapters', { count: dailyGoal })}
        onPress={openSheet}
      />
      <Sheet isVisible={isOpen} title={title} onClose={saveAndClose}>
        <AppText variant="bodySmall" color="textMuted">
          {t('editions.goal.hint')}
        </AppText>
        <View style={styles.frame}>
          <Picker
            accessibilityLabel={t('editions.goal.pickerLabel')}
            mode="dropdown"
            selectedValue={selectedGoal}
            onValueChange={(value) => setSelectedGoal(Number(value))}
            dropdownIconColor={colors.textMuted}
            style={[styles.picker, font]}
            itemStyle={[styles.item, font]}
          >
            {DAILY_GOALS.map((count) => (
              <Picker.Item
                key={count}
                value={count}
                label={t('editions.goal.chapters', { count })}
                style={styles.item}
              />
            ))}
          </Picker>
        </View>
        <Button label={t('common.done')} onPress={saveAndClose} />
      </Sheet>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  picker: { minHeight: SIZE.row, borderWidth: 0, color: colors.text, backgroundColor: colors.surface },
  item: { color: colors.text, backgroundColor: colors.surface },
}));
