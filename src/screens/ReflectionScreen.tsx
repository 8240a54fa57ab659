import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { OtherVersions } from '@/components/journal/OtherVersions';
import { PendingScreen } from '@/components/journal/PendingScreen';
import { QuestionText } from '@/components/journal/QuestionText';
import { VerseQuote } from '@/components/journal/VerseQuote';
import { ProseText } from '@/components/ProseText';
import { ScrollScreen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/constants/design';
import { RETENTION_DAYS } from '@/constants/limits';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenAnchor } from '@/hooks/useOpenAnchor';
import { getEditionsKey, useActiveEdition } from '@/hooks/usePreferences';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useDeleteWithUndo } from '@/hooks/useWrite';
import type { StackScreenProps } from '@/navigation/routes';
import { getDraftKey } from '@/services/journal/drafts';
import { findReflection } from '@/services/journal/reflections';

function DraftBanner({ draftId, onOpen }: { draftId: string; onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { data: draft } = useStoreQuery(
    ['draft', draftId],
    ['drafts'],
    ({ store }) => store.getDocument(getDraftKey(draftId)),
    { enabled: isFocused },
  );
  const action = { label: t('journal.continueWriting'), onPress: onOpen };
  return draft && <Banner icon="feather" message={t('journal.reflection.hasDraft')} action={action} />;
}

export function ReflectionScreen({ navigation, route }: StackScreenProps<'Reflection'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const active = useActiveEdition();
  const openAnchor = useOpenAnchor();
  const deleteWithUndo = useDeleteWithUndo();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { localDate } = route.params;
  const query = useStoreQuery(['reflection', localDate, getEditionsKey(active)], ['reflection'], (services) =>
    findReflection(services, active, localDate),
  );
  const headerProps = { title: t('journal.reflection.title'), onBack: () => navigation.goBack() };

  if (!query.data) {
    return (
      <PendingScreen
        header={<Header {...headerProps} />}
        query={query}
        missingTitle={t('journal.reflection.missingTitle')}
        missingMessage={t('journal.reflection.missingMessage')}
        onLeave={headerProps.onBack}
      />
    );
  }

  const reflection = query.data.item;
  const openEditor = (): void => navigation.navigate('Reflect', { localDate });

  async function handleDelete(): Promise<void> {
    setIsConfirmingDelete(false);
    if (await deleteWithUndo([reflection], t('journal.reflection.deleted'))) navigation.goBack();
  }

  const actions = (
    <>
      <IconButton icon="edit-2" color="onHeader" label={t('journal.reflection.edit')} onPress={openEditor} />
      <IconButton
        icon="trash-2"
        color="onHeader"
        label={t('journal.reflection.delete')}
        onPress={() => setIsConfirmingDelete(true)}
      />
    </>
  );
  return (
    <ScrollScreen
      background="surface"
      contentStyle={styles.content}
      header={<Header {...headerProps} actions={actions} />}
    >
      <DraftBanner draftId={reflection.id} onOpen={openEditor} />
      <SectionLabel>{formatDate(localDate, 'full')}</SectionLabel>
      <VerseQuote anchor={query.data} />
      <QuestionText>{reflection.question}</QuestionText>
      <ProseText selectable variant="editor">
        {reflection.answer}
      </ProseText>
      <OtherVersions record={reflection} />
      <Button
        variant="secondary"
        isCompact
        icon="book-open"
        label={t('journal.readInContext')}
        onPress={() => openAnchor(reflection)}
        style={styles.contextButton}
      />
      <ConfirmSheet
        isVisible={isConfirmingDelete}
        title={t('journal.reflection.deleteTitle')}
        message={t('journal.deleteMessage', { count: RETENTION_DAYS })}
        actions={[{ label: t('common.delete'), variant: 'destructive', onPress: () => void handleDelete() }]}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg + SPACING.xs },
  contextButton: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
