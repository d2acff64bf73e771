import { Image, StyleSheet, View } from 'react-native';
import { getCoverArt } from '../../styles/coverArt';
import { colors, coverWidths, radii, spacing } from '../../styles/theme';
import AppText from '../AppText';
import CoverArt from './CoverArt';

const SIZES = {
  tiny: { style: { width: coverWidths.tiny, borderRadius: radii.smallCover } },
  small: { style: { width: coverWidths.small, borderRadius: radii.smallCover } },
  large: { style: { width: coverWidths.large }, hasTitleBand: true },
  fill: { style: { width: '100%' }, hasTitleBand: true },
};

/** The image lies over a generated cover, which shows while it loads and if it fails. */
const Cover = ({ title, coverUrl, size = 'small', style, onImageError }) => (
  <CoverArt art={getCoverArt(title)} style={[SIZES[size].style, style]}>
    {SIZES[size].hasTitleBand && (
      <View style={styles.titleBand}>
        <AppText
          variant="coverTitle"
          color="textOnCoverBand"
          numberOfLines={2}
          allowFontScaling={false}
        >
          {title}
        </AppText>
      </View>
    )}
    {/* The key stops a recycled row from showing its previous image. */}
    {coverUrl && (
      <Image
        key={coverUrl}
        source={{ uri: coverUrl }}
        onError={onImageError}
        style={styles.image}
      />
    )}
  </CoverArt>
);

const styles = StyleSheet.create({
  titleBand: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: '28%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.coverBand,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
});

export default Cover;
