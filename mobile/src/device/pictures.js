import * as ImagePicker from 'expo-image-picker';
import { decodeInStrips, withTransformedImage } from './nativeImages.js';
import { isPermissionBlocked } from './permissions.js';
import { resizePicture } from './resizePicture.js';

const getPickedUris = (result) => (result?.assets ?? []).map((asset) => asset.uri);

export const pictures = {
  async getAvailableSources() {
    return {
      camera: !isPermissionBlocked(await ImagePicker.getCameraPermissionsAsync()),
      library: !isPermissionBlocked(await ImagePicker.getMediaLibraryPermissionsAsync()),
    };
  },

  /** Both pickers return the URIs of the chosen files, or none if the user cancels. */
  async pickFromCamera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? getPickedUris(await ImagePicker.launchCameraAsync()) : [];
  },

  async pickFromLibrary({ isMultiple = true } = {}) {
    return getPickedUris(
      await ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: isMultiple,
        orderedSelection: isMultiple,
      }),
    );
  },

  /** Returns, once, the URIs that were picked after Android had killed the app behind the picker. */
  async consumePendingUris() {
    return getPickedUris(await ImagePicker.getPendingResultAsync());
  },

  /**
   * Returns `{ uri, width, height }` of an upright JPEG without metadata. Both systems decode by
   * content, HEIC and CMYK included. Android turns transparent pixels black.
   */
  createJpeg: (uri, options) => resizePicture(uri, { ...options, format: 'jpeg' }),

  /** Returns the upright `{ width, height, data }`, where `data` holds RGBA bytes. */
  readPixels(uri, { maxEdgePixels }) {
    return withTransformedImage(uri, { maxEdgePixels }, decodeInStrips);
  },
};
