import { pathToFileURL } from 'node:url';

export const { Asset } = jest.requireActual('expo-asset');

Asset.loadAsync = async (assetPath) => [{ localUri: pathToFileURL(assetPath).href }];

export function createFontModule(variant) {
  const name = `IBMPlexSans_${variant}`;
  return { [name]: require.resolve(`@expo-google-fonts/ibm-plex-sans/${variant}/${name}.ttf`) };
}
