import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Banner} from '@components/Banner';
import {BrandIllustration} from '@components/BrandIllustration';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {Screen} from '@components/screen/Screen';
import {SectionHeading} from '@components/SectionHeading';
import {aboutStrings as strings} from '@locales/about';
import {commonStrings} from '@locales/common';
import type {StackScreenProps} from '@navigation/types';
import {version} from '../../../package.json';

const PRIVACY_STATEMENTS = [
  {...strings.privacy.offline, icon: 'cellphone-lock', tone: 'primary'},
  {...strings.privacy.encryption, icon: 'key-outline', tone: 'teal'},
  {...strings.privacy.sharing, icon: 'export-variant', tone: 'orange'},
  {...strings.privacy.backup, icon: 'archive-lock-outline', tone: 'pink'},
] as const;

export function AboutScreen({
  navigation,
}: StackScreenProps<'About'>): ReactNode {
  return (
    <Screen title={strings.title}>
      <View style={styles.brand}>
        <BrandIllustration width={104} />
        <AppText variant="title">{commonStrings.appName}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {strings.version(version)}
        </AppText>
      </View>

      <SectionHeading title={strings.privacyHeading} />
      <Panel isList>
        <RowList>
          {PRIVACY_STATEMENTS.map(({title, subtitle, icon, tone}) => (
            <ListRow
              key={title}
              title={title}
              subtitle={subtitle}
              leading={
                <View style={styles.icon}>
                  <IconTile icon={icon} tone={tone} />
                </View>
              }
            />
          ))}
        </RowList>
      </Panel>

      <SectionHeading title={strings.sourcesHeading} />
      <Panel isList>
        <RowList>
          {strings.sources.map(source => (
            <ListRow key={source.title} {...source} />
          ))}
        </RowList>
      </Panel>
      <Banner icon="information-outline" message={strings.disclaimer} />

      <Panel isList>
        <ListRow
          title={strings.licences}
          subtitle={strings.licencesDescription}
          leading={<IconTile icon="license" />}
          hasChevron
          onPress={() => navigation.navigate('Licences')}
        />
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {alignItems: 'center'},
  icon: {alignSelf: 'flex-start'},
});
