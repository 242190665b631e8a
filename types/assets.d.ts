declare module '*.jpg' {
  const assetModuleId: number;
  export default assetModuleId;
}

declare module '*.png' {
  const assetModuleId: number;
  export default assetModuleId;
}
