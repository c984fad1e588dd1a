import { readFileSync } from 'node:fs';
import path from 'node:path';
import { GraphBuilder } from '../models/GraphBuilder.js';
import { addConvolution, addDense } from '../models/layers.js';
import { getPackageFilePath } from '../models/packageFiles.js';
import { readWeights, type Weight } from '../models/tensorflowWeights.js';

/** A graph whose layers take their weights, by `scope` name, from a face-api weights manifest. */
export class FaceApiNetwork extends GraphBuilder {
  readonly input = this.addInput('input', [1, 3, 112, 112]);
  private readonly getWeight: (name: string) => Weight;

  constructor(modelName: string) {
    super();
    const directory = getPackageFilePath('@vladmandic/face-api/model');
    const manifestPath = path.join(directory, `${modelName}_model-weights_manifest.json`);
    this.getWeight = readWeights(directory, JSON.parse(readFileSync(manifestPath, 'utf8')));
  }

  addConvolution(input: string, scope: string, stride: number): string {
    return addConvolution(this, input, {
      filter: this.getWeight(`${scope}/filters`),
      bias: this.getWeight(`${scope}/bias`),
      stride,
    });
  }

  addSeparableConvolution(input: string, scope: string, stride = 1): string {
    const depthwise = addConvolution(this, input, {
      filter: this.getWeight(`${scope}/depthwise_filter`),
      isDepthwise: true,
      stride,
    });
    return addConvolution(this, depthwise, {
      filter: this.getWeight(`${scope}/pointwise_filter`),
      bias: this.getWeight(`${scope}/bias`),
    });
  }

  addDense(input: string, scope: string): string {
    const matrix = this.getWeight(`${scope}/weights`);
    return addDense(this, input, matrix, this.getWeight(`${scope}/bias`));
  }

  addRelu(input: string): string {
    return this.addNode('Relu', [input]);
  }
}
