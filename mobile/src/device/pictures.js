import * as ImagePicker from 'expo-image-picker';
import { resizePicture } from './resizePicture.js';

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
  createJpeg: (uri, options) => resizePicture(uri, { ...options, format: 'jpeg' }),
};
