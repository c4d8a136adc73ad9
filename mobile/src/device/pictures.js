import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const isDenied = ({ status }) => status === ImagePicker.PermissionStatus.DENIED;
const getPickedUris = ({ assets }) => (assets ?? []).map((asset) => asset.uri);

export const pictures = {
  async getAvailableSources() {
    return {
      camera: !isDenied(await ImagePicker.getCameraPermissionsAsync()),
      library: !isDenied(await ImagePicker.getMediaLibraryPermissionsAsync()),
    };
  },

  /** Both pickers return the URIs of the chosen files, or none if the user cancels. */
  async pickFromCamera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? getPickedUris(await ImagePicker.launchCameraAsync()) : [];
  },

  async pickFromLibrary() {
    return getPickedUris(
      await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true }),
    );
  },

  /** Returns `{ uri, width, height }` of an upright JPEG without metadata, within `maxEdgePixels`. */
  async createJpeg(uri, { maxEdgePixels, quality }) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const scale = Math.min(1, maxEdgePixels / Math.max(original.width, original.height));
    const resized = await context
      .resize({ width: Math.round(original.width * scale) })
      .renderAsync();
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    // Native bitmaps are large, and the garbage collector does not see their size.
    [context, original, resized].forEach((nativeObject) => nativeObject.release());
    return result;
  },
};
