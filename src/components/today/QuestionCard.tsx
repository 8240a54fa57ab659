import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BORDER_WIDTH, SPACING } from '@/constants/design';
import { createStyleHook } from '@/hooks/useTheme';
import type { DailyPrompt } from '@/services/journal/dailyPrompt';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { QuestionText } from '../journal/QuestionText';
import { TextPreview } from '../journal/TextPreview';
import { Pill } from '../Pill';
import { SectionLabel } from '../SectionLabel';

export function QuestionCard({
  prompt: { verse, reflection, draftText, hasOtherVersion },
}: {
  prompt: DailyPrompt;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { localDate, question } = verse.item;
  const text = reflection?.answer ?? draftText;
  const hasDraft = draftText !== null;
  const isAnswered = reflection !== null && !hasDraft;
  const unansweredLabel = t(hasDraft ? 'journal.continueWriting' : 'journal.today.answer');
  return (
    <Card variant="raised" style={styles.card}>
      <View style={styles.heading}>
        <SectionLabel color="primary">{t('journal.today.question')}</SectionLabel>
        {hasDraft && <Pill tone="neutral" label={t('journal.today.draft')} />}
        {isAnswered && <Pill icon="check" label={t('journal.today.answered')} />}
      </View>
      <QuestionText>{question}</QuestionText>
      {text !== null && (
        <View style={styles.answer}>
          <TextPreview text={text} lineCount={3} color="text" />
        </View>
      )}
      {hasOtherVersion && (
        <Banner
          icon="copy"
          message={t('journal.versions.explanation')}
          action={{
            label: t('journal.versions.title'),
            onPress: () => navigation.navigate('Reflection', { localDate }),
          }}
        />
      )}
      <Button
        variant={isAnswered ? 'secondary' : 'primary'}
        icon={isAnswered ? 'edit-2' : 'feather'}
        label={isAnswered ? t('common.edit') : unansweredLabel}
        onPress={() => navigation.navigate('Reflect', { localDate })}
        style={styles.button}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: SPACING.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  answer: { paddingStart: SPACING.md, borderStartWidth: BORDER_WIDTH.thick, borderColor: colors.primary },
  button: { marginTop: SPACING.sm },
}));
