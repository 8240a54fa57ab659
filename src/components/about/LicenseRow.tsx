import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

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

/** Opens the copyright notices of the works under one license, and its text. Both stay in English. */
export function LicenseRow({ icon, title, license }: LicenseRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row icon={icon} title={title} subtitle={license.name} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {license.works.map(({ name, copyright }) => (
          <View key={name} accessible>
            <ProseText direction="ltr" typeface="sans" variant="body">
              {name}
            </ProseText>
            <ProseText direction="ltr" variant="preview" color="textMuted">
              {copyright}
            </ProseText>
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
