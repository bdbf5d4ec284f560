import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

// By default expo-camera's decoder loads from a CDN, and fails silently if it cannot.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });
