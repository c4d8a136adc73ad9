import decodeHeic from 'heic-decode';
import sharp from 'sharp';

/** Tags `jpeg` with the profile in an APP2 segment. sharp would convert its colours as well. */
function attachIccProfile(jpeg, iccProfile) {
  const payload = Buffer.concat([Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1'), iccProfile]);
  const header = Buffer.from([0xff, 0xe2, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

/** Returns an upright JPEG of a HEIC file, for the preview. */
export async function convertHeic(bytes) {
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 95 })
    .toBuffer();
  const { icc } = await sharp(bytes).metadata();
  return icc ? attachIccProfile(jpeg, icc) : jpeg;
}
