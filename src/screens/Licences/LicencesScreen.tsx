import {FlashList} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';
import licences from '@assets/licences.json';
import {AppText} from '@components/AppText';
import {ListRow} from '@components/ListRow';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {PanelSegment} from '@components/PanelSegment';
import {Screen} from '@components/screen/Screen';
import {aboutStrings} from '@locales/about';

type PackageNotice = (typeof licences.packages)[number];

const LICENCE_TEXTS: Record<string, string> = licences.texts;

export function LicencesScreen(): ReactNode {
  const [openNotice, setOpenNotice] = useState<PackageNotice | null>(null);
  return (
    <Screen title={aboutStrings.licences} layout="fixed">
      <FlashList
        data={licences.packages}
        keyExtractor={notice => notice.name}
        renderItem={({item, index}) => (
          <PanelSegment
            isFirst={index === 0}
            isLast={index === licences.packages.length - 1}>
            <ListRow
              title={item.name}
              subtitle={item.licenceIds.join(', ')}
              hasChevron
              onPress={() => setOpenNotice(item)}
            />
          </PanelSegment>
        )}
      />
      {openNotice && (
        <BottomSheet
          title={openNotice.name}
          onDismiss={() => setOpenNotice(null)}>
          <AppText variant="label">{openNotice.copyright}</AppText>
          {openNotice.licenceIds.map(id => (
            <AppText key={id} variant="bodySmall" color="onSurfaceVariant">
              {LICENCE_TEXTS[id]}
            </AppText>
          ))}
        </BottomSheet>
      )}
    </Screen>
  );
}
