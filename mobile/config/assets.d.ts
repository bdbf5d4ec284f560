declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module 'zxing-wasm/reader/zxing_reader.wasm' {
  const asset: number;
  export default asset;
}
