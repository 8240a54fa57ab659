import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reflection } from '@/domain/records';
import { toVerseKey } from '@/domain/scripture';
import { useFormatters } from '@/hooks/useFormatters';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { listEarlierReflections } from '@/services/journal/reflections';

import { TextPreview } from '../journal/TextPreview';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

/** What the reader wrote about the verse of `reflection` in earlier years. */
export function LookingBack({ reflection }: { reflection: Reflection }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { data } = useStoreQuery(
    ['earlierReflections', reflection.localDate, toVerseKey(reflection)],
    ['reflection'],
    (services) => listEarlierReflections(services, reflection),
  );
  if (!data?.length) return null;
  return (
    <RowGroup title={t('journal.today.lookingBack')}>
      {data.map(({ localDate, answer }) => (
        <Row
          key={localDate}
          icon="clock"
          tone="accent"
          title={formatDate(localDate, 'dayMonthYear')}
          accessibilityLabel={[formatDate(localDate, 'full'), answer].join(', ')}
          onPress={() => navigation.navigate('Reflection', { localDate })}
        >
          <TextPreview text={answer} lineCount={3} />
        </Row>
      ))}
    </RowGroup>
  );
}
