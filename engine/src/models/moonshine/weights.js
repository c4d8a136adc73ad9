import onnxProto from 'onnx-proto';

// The maker's export names a matrix only through the node that multiplies by it.
const MATRIX_PRODUCT_NAME = /(layers\.\d\/\w+\/\w+)\/MatMul/;
const DECODER_NAME_AFFIXES = /^model\.decoder\.|_merged_0/g;

function listNodes(graph) {
  const subgraphs = graph.node.flatMap(({ attribute }) => attribute.flatMap(({ g }) => g ?? []));
  return [...graph.node, ...subgraphs.flatMap(listNodes)];
}

/**
 * Reads the weights of one of Moonshine's released ONNX files. `getTensor` returns a float
 * parameter, and `getMatrix` a quantized one as `[values, scale, zeroPoint]`. The values stay
 * unsigned: signed bytes multiply faster, but overflow on processors without VNNI.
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
    return ['quantized', 'scale', 'zero_point'].map(getPart);
  }

  return { getTensor, getMatrix };
}
