import onnxProto from 'onnx-proto';

export const { BOOL, FLOAT, INT64, STRING } = onnxProto.onnx.TensorProto.DataType;

const toBytes = (typedArray) => new Uint8Array(typedArray.buffer);

const ENCODE_BY_DATA_TYPE = {
  [BOOL]: (values) => ({ rawData: Uint8Array.from(values) }),
  [FLOAT]: (values) => ({ rawData: toBytes(Float32Array.from(values)) }),
  [INT64]: (values) => ({ rawData: toBytes(BigInt64Array.from(values, BigInt)) }),
  [STRING]: (values) => ({ stringData: values.map((value) => Buffer.from(value)) }),
};

export function createTensor(dataType, values, dims = [values.length]) {
  return { dataType, dims, ...ENCODE_BY_DATA_TYPE[dataType](values) };
}

export function createScalar(dataType, value) {
  return createTensor(dataType, [value], []);
}
