import onnxProto from 'onnx-proto';
import { createTensor, INT8 } from '../onnx/tensors.js';

// The maker's export names a matrix only through the node that multiplies by it.
const MATRIX_PRODUCT_NAME = /(layers\.\d\/\w+\/\w+)\/MatMul/;
const DECODER_NAME_AFFIXES = /^model\.decoder\.|_merged_0/g;

/** Shifting a matrix and its zero point alike keeps its values. Signed bytes multiply faster. */
function convertToSigned({ rawData, int32Data, dims }) {
  const bytes = int32Data.length > 0 ? int32Data : rawData;
  return createTensor(
    INT8,
    bytes.map((byte) => byte - 128),
    dims,
  );
}

function listNodes(graph) {
  const subgraphs = graph.node.flatMap(({ attribute }) => attribute.flatMap(({ g }) => g ?? []));
  return [...graph.node, ...subgraphs.flatMap(listNodes)];
}

/**
 * Reads the weights of one of Moonshine's released ONNX files. `getTensor` returns a float
 * parameter, and `getMatrix` a quantized one as `[values, scale, zeroPoint]`.
 */
export function readWeights(modelBytes) {
  const { graph } = onnxProto.onnx.ModelProto.decode(modelBytes);
  const shortenName = (name) => name.replace(DECODER_NAME_AFFIXES, '');
  const tensors = new Map(graph.initializer.map((tensor) => [shortenName(tensor.name), tensor]));

  const matrixNames = new Map();
  for (const { opType, input, output } of listNodes(graph)) {
    const [, layerPath] = output[0].match(MATRIX_PRODUCT_NAME) ?? [];
    if (opType !== 'MatMulInteger' || !layerPath) continue;
    matrixNames.set(
      layerPath.replaceAll('/', '.'),
      shortenName(input[1]).replace('_quantized', ''),
    );
  }

  function getTensor(name) {
    if (!tensors.has(name)) throw new Error(`the Moonshine file has no tensor with name (${name})`);
    return tensors.get(name);
  }

  function getMatrix(name) {
    const getPart = (part) => getTensor(`${matrixNames.get(name) ?? name}_${part}`);
    return [
      convertToSigned(getPart('quantized')),
      getPart('scale'),
      convertToSigned(getPart('zero_point')),
    ];
  }

  return { getTensor, getMatrix };
}
