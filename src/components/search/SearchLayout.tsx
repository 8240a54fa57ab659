import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';
import type { SearchInput } from '@/hooks/useSearchInput';

import { Header } from '../Header';
import { Screen } from '../Screen';
import { SearchField } from '../SearchField';

interface SearchLayoutProps {
  label: string;
  input: SearchInput;
  onSubmit?: () => void;
  filters: ReactNode;
  /** The results. */
  children: ReactNode;
}

export function SearchLayout({ label, input, onSubmit, filters, children }: SearchLayoutProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      hasTextField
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
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ screen: { paddingTop: SPACING.xs } });
