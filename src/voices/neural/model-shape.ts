// What the engine and the scripts that build its model files must agree on.

export const MODEL_PARTS = ['encoder', 'flow', 'decoder'] as const;
export type ModelPart = (typeof MODEL_PARTS)[number];

export const FRAME_SAMPLES = 256;

/** The numbers in one frame's latent. */
export const CHANNELS = 192;

/** What each frame is steered by: pitch, then brightness. */
export const CONTROLS = 2;

/** How much of its deviation a frame is drawn with. It is the figure that the voices were published with. */
export const NOISE_SCALE = 0.667;

/** The frames that each part must see on either side of those that are kept. */
export const FLOW_CONTEXT = 32;
export const DECODER_CONTEXT = 10;

export function modelFileName(model: string, part: ModelPart): string {
    return `${model}-${part}.onnx`;
}
