declare module '*.wasm' {
  const assetUrl: string;
  export default assetUrl;
}
