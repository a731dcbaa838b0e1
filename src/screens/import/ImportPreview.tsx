import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CardRow} from '../../components/CardRow';
import {IconTile} from '../../components/IconTile';
import {NoticeCard} from '../../components/NoticeCard';
import {SectionCard} from '../../components/SectionCard';
import {TextButton} from '../../components/TextButton';
import {useLayoutMetrics} from '../../components/useLayoutMetrics';
import {spacingScale} from '../../constants/tokens';
import type {Deal} from '../../domain/deal';
import {FREE_DEAL_LIMIT} from '../../domain/dealLimit';
import {formatCount} from '../../utils/formatters';
import {ImportPreviewRow} from './ImportPreviewRow';

type ImportPreviewProps = {
  fileName: string | null;
  deals: readonly Deal[];
  /** The first this many deals are within the free limit. */
  fittingCount: number;
  onChangeFile: () => void;
  onUnlock: () => void;
};

const MIN_FILE_NAME_WIDTH = 112;

export function ImportPreview({
  fileName,
  deals,
  fittingCount,
  onChangeFile,
  onUnlock,
}: ImportPreviewProps) {
  const {textScale} = useLayoutMetrics();
  const skippedCount = deals.length - fittingCount;
  const room = fittingCount === 0 ? 'no room left' : `room for ${fittingCount}`;
  const skipNotice = {
    title: `${formatCount(skippedCount, 'deal')} will be skipped`,
    message: `The free plan saves ${FREE_DEAL_LIMIT} deals and you have ${room}.`,
  };

  return (
    <FlatList
      data={deals}
      extraData={fittingCount}
      // Ids can repeat inside a file.
      keyExtractor={(_deal, index) => String(index)}
      windowSize={7}
      contentContainerStyle={styles.list}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <SectionCard style={styles.fileCard}>
            <IconTile name="document-outline" />
            <View
              accessible
              style={[
                styles.fileTexts,
                {flexBasis: MIN_FILE_NAME_WIDTH * textScale},
              ]}>
              <AppText weight="semiBold">{fileName ?? 'Deal file'}</AppText>
              <AppText variant="label" color="secondaryText">
                {formatCount(deals.length, 'deal')}
              </AppText>
            </View>
            <TextButton
              label="Change"
              onPress={onChangeFile}
              style={styles.changeButton}
            />
          </SectionCard>
          {skippedCount > 0 && (
            <NoticeCard notices={[skipNotice]}>
              {fittingCount > 0 && (
                <TextButton label="Unlock Pro" onPress={onUnlock} />
              )}
            </NoticeCard>
          )}
        </>
      }
      renderItem={({item: deal, index}) => (
        <CardRow isFirst={index === 0} isLast={index === deals.length - 1}>
          <ImportPreviewRow deal={deal} isSkipped={index >= fittingCount} />
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {padding: spacingScale.lg},
  header: {gap: spacingScale.md, marginBottom: spacingScale.md},
  fileCard: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  fileTexts: {flexGrow: 1},
  changeButton: {alignSelf: 'center'},
});
