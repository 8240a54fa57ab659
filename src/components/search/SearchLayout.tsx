import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/design';
import { MAX_QUERY_LENGTH } from '@/constants/limits';
import type { SearchInput } from '@/hooks/useSearchInput';

import { Banner } from '../Banner';
import { Header } from '../Header';
import { Screen, useListContentStyle } from '../Screen';
import { SearchField } from '../SearchField';

interface SearchLayoutProps {
  label: string;
  input: SearchInput;
  onSubmit?: () => void;
  filters: ReactNode;
  areResultsVisible: boolean;
  /** Shown in place of the results. */
  introduction: ReactNode;
  /** The results. */
  children: ReactNode;
}

export function SearchLayout({
  label,
  input,
  onSubmit,
  filters,
  areResultsVisible,
  introduction,
  children,
}: SearchLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useListContentStyle();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        contentStyle={styles.screen}
        header={
          <Header onBack={navigation.goBack}>
            <SearchField
              autoFocus
              label={label}
              value={input.text}
              onChangeText={input.setText}
              onSubmitEditing={onSubmit}
            />
          </Header>
        }
      >
        {filters}
        {areResultsVisible ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentStyle, styles.introduction]}
          >
            {input.isTooLong ? (
              <Banner tone="error" message={t('search.tooLong', { count: MAX_QUERY_LENGTH })} />
            ) : (
              introduction
            )}
          </ScrollView>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screen: { paddingTop: SPACING.xs },
  introduction: { flexGrow: 1, paddingTop: SPACING.sm },
});
