import { onnx } from 'onnx-proto';

export type Weights = { data: Float32Array; dims: number[] };

/** A convolution: `weight` is [outputs, inputs, taps], or [inputs, outputs, taps] where it is transposed. */
export type Layer = { weight: Weights; bias: Float32Array; dilation: number };

/** The weights of a Piper model file, by the names in its graph. */
export type StockModel = {
    named(name: string): Weights;
    inputOf(nodeName: string, position: number): Weights;
    layer(path: string, operator?: 'Conv' | 'ConvTranspose'): Layer;
};

export function readStockModel(file: Uint8Array): StockModel {
    const graph = onnx.ModelProto.decode(file).graph;
    const tensors = new Map(graph?.initializer?.map((tensor) => [tensor.name, tensor]));
    const nodes = new Map(graph?.node?.map((node) => [node.name, node]));

    function named(name: string): Weights {
        const tensor = tensors.get(name);
        if (!tensor?.rawData || !tensor.dims) {
            throw new Error(`The voice model has no weights for ${name}.`);
        }
        return { data: new Float32Array(new Uint8Array(tensor.rawData).buffer), dims: tensor.dims.map(Number) };
    }

    function inputOf(nodeName: string, position: number): Weights {
        return named(nodes.get(nodeName)?.input?.[position] ?? nodeName);
    }

    function layer(path: string, operator = 'Conv'): Layer {
        const name = `${path}/${operator}`;
        const weight = inputOf(name, 1);
        const node = nodes.get(name);
        const bias = node?.input?.[2] ? inputOf(name, 2).data : new Float32Array(weight.dims[0]!);
        const dilations = node?.attribute?.find((attribute) => attribute.name === 'dilations');
        return { weight, bias, dilation: Number(dilations?.ints?.[0] ?? 1) };
    }

    return { named, inputOf, layer };
}

/** A [rows, columns] matrix. */
export function matrixOf(rows: number, columns: number, valueAt: (row: number, column: number) => number): Weights {
    const data = new Float32Array(rows * columns);
    for (let row = 0; row < rows; row++) {
        for (let column = 0; column < columns; column++) {
            data[row * columns + column] = valueAt(row, column);
        }
    }
    return { data, dims: [rows, columns] };
}
