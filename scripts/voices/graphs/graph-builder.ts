import { onnx } from 'onnx-proto';

import type { Weights } from './stock-model';

const { DataType } = onnx.TensorProto;
const { AttributeType } = onnx.AttributeProto;

export const INT64 = DataType.INT64;

const MICROSOFT_DOMAIN = 'com.microsoft';
const MICROSOFT_OPERATORS = ['MatMulIntegerToFloat', 'Gelu'];
const FLOAT_ATTRIBUTES = ['alpha', 'beta', 'epsilon'];
const INPUT_TYPES = { float32: DataType.FLOAT, int32: DataType.INT32 };

type Attributes = Record<string, number | number[]>;

function attributeOf([name, value]: [string, number | number[]]): onnx.IAttributeProto {
    if (Array.isArray(value)) {
        return { name, type: AttributeType.INTS, ints: value };
    }
    return FLOAT_ATTRIBUTES.includes(name)
        ? { name, type: AttributeType.FLOAT, f: value }
        : { name, type: AttributeType.INT, i: value };
}

/** Writes an ONNX graph. Each method returns the name of the value that it adds. */
export class GraphBuilder {
    private readonly nodes: onnx.INodeProto[] = [];
    private readonly initializers: onnx.ITensorProto[] = [];
    private readonly inputs: onnx.IValueInfoProto[] = [];
    private readonly literals = new Map<string, string>();
    private count = 0;

    /** A string in `shape` names a length that varies. */
    input(name: string, type: keyof typeof INPUT_TYPES, shape: (number | string)[]): string {
        const dim = shape.map((size) => (typeof size === 'string' ? { dimParam: size } : { dimValue: size }));
        this.inputs.push({ name, type: { tensorType: { elemType: INPUT_TYPES[type], shape: { dim } } } });
        return name;
    }

    op(opType: string, input: string[], attributes: Attributes = {}): string {
        return this.addNode(opType, input, attributes, 1)[0]!;
    }

    split<Sizes extends number[]>(value: string, axis: number, sizes: [...Sizes]): { [Part in keyof Sizes]: string } {
        const parts = this.addNode('Split', [value, this.ints(sizes)], { axis }, sizes.length);
        return parts as { [Part in keyof Sizes]: string };
    }

    slice(value: string, axis: number, start: number, end: number, step = 1): string {
        return this.op('Slice', [value, ...[start, end, axis, step].map((bound) => this.ints([bound]))]);
    }

    reshape(value: string, shape: number[]): string {
        return this.op('Reshape', [value, this.ints(shape)]);
    }

    weights({ data, dims }: Weights): string {
        return this.constant(DataType.FLOAT, data, dims);
    }

    vector(data: Float32Array): string {
        return this.weights({ data, dims: [data.length] });
    }

    bytes(data: Uint8Array, dims: number[]): string {
        return this.constant(DataType.UINT8, data, dims);
    }

    scalar(value: number): string {
        return this.literal(`float ${value}`, () => this.weights({ data: Float32Array.of(value), dims: [] }));
    }

    byte(value: number): string {
        return this.literal(`byte ${value}`, () => this.bytes(Uint8Array.of(value), []));
    }

    ints(values: number[], dims = [values.length]): string {
        return this.literal(`ints ${values} of ${dims}`, () =>
            this.constant(DataType.INT64, BigInt64Array.from(values, BigInt), dims),
        );
    }

    encode(outputs: Record<string, string>): Uint8Array {
        const named = Object.entries(outputs);
        return onnx.ModelProto.encode({
            irVersion: 8,
            opsetImport: [
                { domain: '', version: 17 },
                { domain: MICROSOFT_DOMAIN, version: 1 },
            ],
            graph: {
                name: 'voice',
                node: [
                    ...this.nodes,
                    ...named.map(([name, value]) => ({ opType: 'Identity', input: [value], output: [name] })),
                ],
                initializer: this.initializers,
                input: this.inputs,
                output: named.map(([name]) => ({ name, type: { tensorType: { elemType: DataType.FLOAT } } })),
            },
        }).finish();
    }

    private addNode(opType: string, input: string[], attributes: Attributes, outputCount: number): string[] {
        const output = Array.from({ length: outputCount }, () => `${opType}_${this.count++}`);
        const domain = MICROSOFT_OPERATORS.includes(opType) ? MICROSOFT_DOMAIN : '';
        const attribute = Object.entries(attributes).map(attributeOf);
        this.nodes.push({ name: output[0], opType, domain, input, output, attribute });
        return output;
    }

    private constant(dataType: number, data: ArrayBufferView, dims: number[]): string {
        const name = `constant_${this.count++}`;
        const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
        this.initializers.push({ name, dataType, dims, rawData });
        return name;
    }

    private literal(key: string, create: () => string): string {
        const name = this.literals.get(key) ?? create();
        this.literals.set(key, name);
        return name;
    }
}
