import '@/config/barcode-decoder';

import { CameraView, type BarcodePoint, type BarcodeSettings } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { t } from 'i18next';
import { memo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, useWindowDimensions } from 'react-native';

import { Banner, IconButton } from '@/components/ui';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import type { ScanHandler } from '@/hooks/useScanner';
import { useColors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/tokens';
import { showFailureToast } from '@/utils/feedback';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'code128', 'qr'],
};
const MIN_HEIGHT = 80;
const MAX_HEIGHT = 170;
/** What the header, code field, feedback, active line and footer need of the window's height. */
const RESERVED_HEIGHT = 480;

/** The preview is a cropped strip of the frame, but the decoder reads the whole frame. */
function isOutsidePreview(
  cornerPoints: BarcodePoint[] | undefined,
  previewHeight: number,
): boolean {
  // A browser's points are not in view coordinates, and a phone can report none.
  if (Platform.OS === 'web' || !cornerPoints?.length) return false;
  return cornerPoints.every(({ y }) => y < 0) || cornerPoints.every(({ y }) => y > previewHeight);
}

function openSettings(): void {
  // A browser cannot open its own settings.
  Linking.openSettings().catch(() => showFailureToast(t('scanner.openSettingsManually')));
}

/** Mount it only while its screen is focused: one camera preview can be active at a time. */
export const CameraPanel = memo(function CameraPanel({
  onScan,
}: {
  onScan: ScanHandler;
}): ReactElement {
  const colors = useColors();
  const access = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const height = Math.min(
    MAX_HEIGHT,
    Math.max(MIN_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT),
  );
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (access === 'denied') {
    return (
      <Banner
        isLarge
        tone="warning"
        icon="videocam-off"
        text={t('scanner.cameraDenied')}
        action={{ label: t('scanner.openSettings'), onPress: openSettings }}
      />
    );
  }
  if (hasFailed) {
    return (
      <Banner
        isLarge
        tone="warning"
        icon="videocam-off"
        text={t('scanner.cameraFailed')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View style={[styles.viewfinder, { height, backgroundColor: colors.viewfinder }]}>
      {access === 'granted' && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={({ raw, data, cornerPoints }) => {
            // On Android `data` is a display value, which can differ from the encoded text.
            if (!isOutsidePreview(cornerPoints, height)) onScan(raw || data, 'camera');
          }}
          onMountError={() => setHasFailed(true)}
        />
      )}
      <View
        style={[
          styles.guide,
          {
            borderColor: colors.onHeader,
            boxShadow: `0 0 0 ${sizes.contentWidth}px ${colors.scrim}`,
          },
        ]}
      />
      <View style={styles.torch}>
        <IconButton
          isLarge
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          color="onHeader"
          background="scrim"
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  viewfinder: {
    borderRadius: radii.card,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  guide: { width: '50%', height: '60%', borderWidth: 2, borderRadius: radii.tile },
  torch: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
