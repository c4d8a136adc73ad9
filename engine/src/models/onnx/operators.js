import { BOOL, createScalar, createTensor, FLOAT, INT64, STRING } from './tensors.js';

// An ONNX graph is written as nested calls: `onnx.Add([onnx.Tanh([input]), 0.5])`. A value is a
// tensor, a graph input `{ inputName, dataType, shape }` or a node's `{ node, outputIndex }`.

/** A literal becomes a constant: a number a float, and an array a list of integers. */
function toValue(input) {
  if (typeof input === 'number') return createScalar(FLOAT, input);
  if (typeof input === 'string') return createScalar(STRING, input);
  if (typeof input === 'boolean') return createScalar(BOOL, input);
  return Array.isArray(input) ? createTensor(INT64, input) : input;
}

function createOperators(domain) {
  const createOperator =
    (opType) =>
    (inputs, { outputCount = 1, ...attributes } = {}) => {
      const node = { domain, opType, inputs: inputs.map(toValue), attributes, outputCount };
      const isInLoop = node.inputs.some((input) => input?.isInLoop);
      const outputs = Array.from({ length: outputCount }, (_, outputIndex) => ({
        node,
        outputIndex,
        isInLoop,
      }));
      return outputCount === 1 ? outputs[0] : outputs;
    };
  return new Proxy({}, { get: (_, opType) => createOperator(opType) });
}

/**
 * Each operator of a domain, as `(inputs, attributes) => output`. An omitted input is null. With
 * `outputCount` among the attributes, the result is a list.
 */
export const onnx = createOperators('');
export const onnxMl = createOperators('ai.onnx.ml');
export const onnxRuntime = createOperators('com.microsoft');

export function createInput(inputName, dataType, shape) {
  return { inputName, dataType, shape };
}

/**
 * Returns the state after a Loop. The state is an object of tensors, and
 * `runIteration(state, index)` returns the next one, with the scalar `shouldContinue`.
 * Whatever does not depend on the state is computed once, before the loop.
 */
export function createLoop(maxIterationCount, initialState, runIteration) {
  const variables = Object.entries(initialState).map(([name, { dataType }]) => ({
    name,
    dataType,
  }));
  const toState = (values) =>
    Object.fromEntries(variables.map(({ name }, index) => [name, values[index]]));

  const inputs = [
    createInput('iterationIndex', INT64, []),
    createInput('shouldContinue', BOOL, []),
    ...variables.map(({ name, dataType }) => createInput(name, dataType)),
  ].map((input) => ({ ...input, isInLoop: true }));
  const [iterationIndex, , ...stateInputs] = inputs;
  const nextState = runIteration(toState(stateInputs), iterationIndex);
  const outputs = [
    { value: nextState.shouldContinue, dataType: BOOL },
    ...variables.map(({ name, dataType }) => ({ value: nextState[name], dataType })),
  ];
  return toState(
    onnx.Loop([maxIterationCount, true, ...Object.values(initialState)], {
      body: { inputs, outputs },
      outputCount: variables.length,
    }),
  );
}
