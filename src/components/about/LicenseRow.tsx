import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { ProseText } from '../ProseText';
import { Row } from '../Row';
import { Sheet } from '../Sheet';

interface License {
  name: string;
  text: string;
  works: { name: string; copyright: string }[];
}

interface LicenseRowProps {
  icon: IconName;
  title: string;
  license: License;
}

/** Opens the copyright notices of the works under one license, and its text, which is valid only in English. */
export function LicenseRow({ icon, title, license }: LicenseRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row icon={icon} title={title} subtitle={license.name} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {license.works.map(({ name, copyright }) => (
          <View key={name} accessible>
            <AppText variant="label">{name}</AppText>
            <AppText variant="caption" color="textMuted">
              {copyright}
            </AppText>
          </View>
        ))}
        <View accessible tabIndex={0}>
          <ProseText direction="ltr" variant="preview" color="textMuted">
            {license.text}
          </ProseText>
        </View>
      </Sheet>
    </>
  );
}
