import * as tf from '@tensorflow/tfjs-core';

/** As `tf.matMul`, whose own gradient takes a kernel that is ten times as slow in WebAssembly. */
export const multiplyMatrices = tf.customGrad((left, right, save) => {
  save([left, right]);
  return {
    value: tf.matMul(left, right),
    gradFunc: (outputGradient, [savedLeft, savedRight]) => [
      tf.matMul(outputGradient, tf.transpose(savedRight)),
      tf.matMul(tf.transpose(savedLeft), outputGradient),
    ],
  };
});

function addRow(target, targetRow, source, sourceRow, width) {
  for (let column = 0; column < width; column++) {
    target[targetRow * width + column] += source[sourceRow * width + column];
  }
}

/** Gives each word the sum of its rows of `embeddings`. `tf.gather` has no gradient in WebAssembly. */
export function sumEmbeddings(embeddings, rowsByWord) {
  const width = embeddings.shape[1];
  const sumRows = tf.customGrad((table) => {
    const values = table.dataSync();
    const sums = new Float32Array(rowsByWord.length * width);
    rowsByWord.forEach((rows, word) =>
      rows.forEach((row) => addRow(sums, word, values, row, width)),
    );

    function gradFunc(outputGradient) {
      const sumGradients = outputGradient.dataSync();
      const gradients = new Float32Array(table.size);
      rowsByWord.forEach((rows, word) =>
        rows.forEach((row) => addRow(gradients, row, sumGradients, word, width)),
      );
      return tf.tensor(gradients, table.shape);
    }
    return { value: tf.tensor(sums, [rowsByWord.length, width]), gradFunc };
  });
  return sumRows(embeddings);
}

/** The first half of the columns runs down the rows, and the second half runs up. */
function listColumnPaths([rowCount, width]) {
  return Array.from({ length: width }, (_, column) =>
    column < width / 2
      ? { first: column, last: (rowCount - 1) * width + column, stride: width }
      : { first: (rowCount - 1) * width + column, last: column, stride: -width },
  );
}

/** Computes `state = gate * previousState + (1 - gate) * input` along each column. */
export const runRecurrence = tf.customGrad((inputTensor, gateTensor) => {
  const { shape, size } = inputTensor;
  const [inputs, gates] = [inputTensor.dataSync(), gateTensor.dataSync()];
  const paths = listColumnPaths(shape);
  const states = new Float32Array(size);
  for (const { first, last, stride } of paths) {
    let state = 0;
    for (let index = first; index !== last + stride; index += stride) {
      state = gates[index] * state + (1 - gates[index]) * inputs[index];
      states[index] = state;
    }
  }

  function gradFunc(outputGradient) {
    const stateGradients = outputGradient.dataSync();
    const [inputGradients, gateGradients] = [new Float32Array(size), new Float32Array(size)];
    for (const { first, last, stride } of paths) {
      let gradient = 0;
      for (let index = last; index !== first - stride; index -= stride) {
        const previousState = index === first ? 0 : states[index - stride];
        gradient += stateGradients[index];
        inputGradients[index] = gradient * (1 - gates[index]);
        gateGradients[index] = gradient * (previousState - inputs[index]);
        gradient *= gates[index];
      }
    }
    return [tf.tensor(inputGradients, shape), tf.tensor(gateGradients, shape)];
  }
  return { value: tf.tensor(states, shape), gradFunc };
});
