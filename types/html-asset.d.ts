// Metro turns an HTML file into an asset, for expo-asset to find.
declare module '*.html' {
  const asset: number;
  export default asset;
}
