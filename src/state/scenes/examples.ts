import autumn from '../../../assets/examples/autumn.jpg';
import brushes from '../../../assets/examples/brushes.jpg';
import dandelion from '../../../assets/examples/dandelion.jpg';
import dogs from '../../../assets/examples/dogs.jpg';
import fig from '../../../assets/examples/fig.jpg';
import interior from '../../../assets/examples/interior.jpg';
import mountains from '../../../assets/examples/mountains.jpg';
import stream from '../../../assets/examples/stream.jpg';
import sunset from '../../../assets/examples/sunset.jpg';
import type { ExampleName } from '../../domain/example-names';

interface Example {
  readonly asset: number;
  readonly author: string;
  readonly license: string;
}

const berasategi = { author: 'Aitzol Berasategi', license: 'CC BY 4.0' };
const freespace = { author: 'Trevor “Freespace”', license: 'CC BY 4.0' };

/** From the Lomiri wallpapers 16.04, resized. */
export const examples: Readonly<Record<ExampleName, Example>> = {
  autumn: { asset: autumn, ...berasategi },
  brushes: { asset: brushes, ...freespace },
  dandelion: { asset: dandelion, author: 'Clemens Engelhardt', license: 'CC0 1.0' },
  dogs: { asset: dogs, ...berasategi },
  fig: { asset: fig, ...freespace },
  interior: { asset: interior, author: 'Jakub Mede', license: 'CC BY 4.0' },
  mountains: { asset: mountains, ...berasategi },
  stream: { asset: stream, ...berasategi },
  sunset: { asset: sunset, ...berasategi },
};
