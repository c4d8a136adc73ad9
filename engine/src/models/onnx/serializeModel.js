import onnxProto from 'onnx-proto';

const { AttributeProto, ModelProto } = onnxProto.onnx;
const { GRAPH, INT, INTS, TENSOR } = AttributeProto.AttributeType;

const IR_VERSION = 9;
const OPERATOR_SETS = [
  { domain: '', version: 20 },
  { domain: 'ai.onnx.ml', version: 4 },
  { domain: 'com.microsoft', version: 1 },
];

function describeValue(name, { dataType, shape }) {
  const dim = shape?.map((size) => (size === null ? {} : { dimValue: size }));
  return { name, type: { tensorType: { elemType: dataType, shape: dim && { dim } } } };
}

/**
 * Returns the ONNX file that computes `outputs`, each `{ value, dataType }`, from `inputs`.
 * operators.js describes the values. The graph may hold one loop.
 */
export function serializeModel({ inputs, outputs }) {
  const mainGraph = { name: 'main', node: [], initializer: [] };
  const loopGraph = { name: 'loop', node: [] };
  const names = new Map();

  function serializeAttribute([name, value]) {
    if (Array.isArray(value)) return { name, type: INTS, ints: value };
    if (value.outputs) return { name, type: GRAPH, g: serializeGraph(value, loopGraph) };
    return value.dims ? { name, type: TENSOR, t: value } : { name, type: INT, i: value };
  }

  function addTensor(tensor) {
    names.set(tensor, `constant_${names.size}`);
    mainGraph.initializer.push({ ...tensor, name: names.get(tensor) });
  }

  function addNode({ node, isInLoop }) {
    const { domain, opType, attributes, outputCount } = node;
    const name = `${opType}_${names.size}`;
    names.set(node, name);
    const input = node.inputs.map(addValue);
    const attribute = Object.entries(attributes).map(serializeAttribute);
    const output = Array.from({ length: outputCount }, (_, index) => `${name}:${index}`);
    (isInLoop ? loopGraph : mainGraph).node.push({
      name,
      domain,
      opType,
      input,
      attribute,
      output,
    });
  }

  /** Adds `value` after all that it depends on, unless it was added before, and returns its name. */
  function addValue(value) {
    if (value === null) return '';
    if (value.inputName) return value.inputName;
    if (value.node) {
      if (!names.has(value.node)) addNode(value);
      return `${names.get(value.node)}:${value.outputIndex}`;
    }
    if (!names.has(value)) addTensor(value);
    return names.get(value);
  }

  function serializeGraph(definition, graph) {
    return {
      ...graph,
      input: definition.inputs.map((input) => describeValue(input.inputName, input)),
      output: definition.outputs.map((output) => describeValue(addValue(output.value), output)),
    };
  }

  const graph = serializeGraph({ inputs, outputs }, mainGraph);
  return ModelProto.encode({ irVersion: IR_VERSION, opsetImport: OPERATOR_SETS, graph }).finish();
}
