import FFT from 'fft.js';
import { calculateMean } from '../quality.js';

/** Keeps the logarithms finite in a uniform plane. */
const POWER_EPSILON = 1e-6;

interface SpectrumBin {
  /** Radial frequency as a fraction of the Nyquist frequency. */
  frequency: number;
  power: number;
}

/**
 * Returns the crest factor, flatness and roll-off of the high frequencies of a square plane, as
 * logarithms. Moiré and straight borders make peaks, and recapture steepens the roll-off.
 */
export function extractFrequencyFeatures(plane: Float32Array): number[] {
  const spectrum = calculateWhitenedSpectrum(plane);
  const powers = selectBand(spectrum, 0.25, 1);
  const meanPower = calculateMean(powers);
  const peakPower = powers.reduce((max, power) => Math.max(max, power));
  const rollOff =
    calculateMean(selectBand(spectrum, 0.75, 1)) / calculateMean(selectBand(spectrum, 0.5, 0.75));
  return [
    Math.log(peakPower / meanPower),
    calculateMean(powers.map(Math.log)) - Math.log(meanPower),
    Math.log(rollOff),
  ];
}

function selectBand(spectrum: SpectrumBin[], minFrequency: number, maxFrequency: number) {
  const bins = spectrum.filter(
    ({ frequency }) => frequency > minFrequency && frequency <= maxFrequency,
  );
  return Float32Array.from(bins.map(({ power }) => power));
}

/** Power is multiplied by frequency³, which makes the spectrum of a camera image nearly flat. */
function calculateWhitenedSpectrum(plane: Float32Array): SpectrumBin[] {
  const size = Math.sqrt(plane.length);
  const nyquistIndex = size / 2;
  const fft = new FFT(size);
  const rowSpectra = applyHannWindow(plane, size).map(row => {
    const rowSpectrum = new Float64Array(2 * size);
    fft.realTransform(rowSpectrum, row);
    return rowSpectrum;
  });

  const spectrum: SpectrumBin[] = [];
  const column = new Float64Array(2 * size);
  const columnSpectrum = new Float64Array(2 * size);
  // The spectrum of a real plane is symmetric, so the negative x frequencies are omitted.
  for (let x = 0; x < nyquistIndex; x++) {
    rowSpectra.forEach((rowSpectrum, y) => {
      column[2 * y] = rowSpectrum[2 * x];
      column[2 * y + 1] = rowSpectrum[2 * x + 1];
    });
    fft.transform(columnSpectrum, column);
    for (let y = 0; y < size; y++) {
      const frequency = Math.hypot(x, Math.min(y, size - y)) / nyquistIndex;
      const power = (columnSpectrum[2 * y] ** 2 + columnSpectrum[2 * y + 1] ** 2) / plane.length;
      spectrum.push({ frequency, power: power * frequency ** 3 + POWER_EPSILON });
    }
  }
  return spectrum;
}

/** Returns the rows of `plane`, with its mean removed and its edges faded to 0. */
function applyHannWindow(plane: Float32Array, size: number): number[][] {
  const mean = calculateMean(plane);
  const gains = Array.from({ length: size }, (_, index) => Math.sin((Math.PI * index) / size) ** 2);
  return gains.map((rowGain, y) =>
    gains.map((columnGain, x) => (plane[y * size + x] - mean) * rowGain * columnGain),
  );
}
