import onnxProto from 'onnx-proto';

const { AttributeProto, ModelProto, NodeProto, TensorProto } = onnxProto.onnx;

const CAST_TO_FLOAT = {
  name: 'to',
  type: AttributeProto.AttributeType.INT,
  i: TensorProto.DataType.FLOAT,
};

function createNode(opType, input, output, attribute = []) {
  return NodeProto.create({ opType, input, output, attribute });
}

function replaceOutputProjection(graph) {
  const findProducer = (name) => graph.node.find(({ output }) => output.includes(name));
  const projection = findProducer('logits');
  const [hiddenState, floatWeights] = projection.input;
  const dequantization = findProducer(floatWeights);
  const [weights, weightScale, weightZero] = dequantization.input;

  graph.node = [
    ...graph.node.filter((node) => node !== projection && node !== dequantization),
    createNode('DynamicQuantizeLinear', [hiddenState], ['state', 'state_scale', 'state_zero']),
    createNode('MatMulInteger', ['state', weights, 'state_zero', weightZero], ['integer_logits']),
    createNode('Cast', ['integer_logits'], ['unscaled_logits'], [CAST_TO_FLOAT]),
    createNode('Mul', ['state_scale', weightScale], ['logit_scale']),
    createNode('Mul', ['unscaled_logits', 'logit_scale'], ['logits']),
  ];
}

/**
 * The released decoder converts its 9 million output weights to floats for every token, which is
 * almost half of all recognition time. Returns the same model with that product done in 8 bits,
 * like its other layers. No weight changes.
 */
export function optimizeMoonshineDecoder(modelBytes) {
  const model = ModelProto.decode(modelBytes);
  // The graph is one If node, with a branch for the first token and one for the others.
  for (const branch of model.graph.node[0].attribute) replaceOutputProjection(branch.g);
  return ModelProto.encode(model).finish();
}
